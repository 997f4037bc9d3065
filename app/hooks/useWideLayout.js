import { useWindowDimensions } from 'react-native';

const TWO_COLUMNS_FROM = 768;

export const useWideLayout = () => useWindowDimensions().width >= TWO_COLUMNS_FROM;
