export const cycleSettings = {
  errors: {},
};
