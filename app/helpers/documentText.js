import { dateText } from './formatTime';

export const CATEGORY_LABELS = {
  contract: 'Contract',
  warranty: 'Warranty',
  service_report: 'Service report',
  manual: 'Manual',
};

export const documentDetail = ({ category, uploadedAt }) =>
  `${CATEGORY_LABELS[category]} · ${dateText(uploadedAt)}`;
