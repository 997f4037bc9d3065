import { useWindowDimensions } from 'react-native';

/** Whether the user's text is so large that what usually shares a line has to be stacked. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.3;
