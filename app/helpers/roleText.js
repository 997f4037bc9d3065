export const ROLE_LABELS = { viewer: 'Viewer', operator: 'Operator', owner: 'Owner' };

export const ROLE_POWERS = {
  viewer: 'Sees everything and changes nothing.',
  operator: 'Acknowledges alerts, edits thresholds, sends commands and manages documents.',
  owner: 'Does all that an operator does, and manages the site and its members.',
};
