import { EmptyState } from '../States';

/** For where a PDF cannot be drawn in place. */
export const PdfFallback = ({ onOpen }) => (
  <EmptyState
    icon="file-pdf-box"
    title="This PDF cannot be shown here"
    message="Another app on this device can open it."
    action={{ label: 'Open in another app', icon: 'open-in-new', onPress: onOpen }}
  />
);
