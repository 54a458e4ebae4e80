/** Made-up medicine, taken daily at 08:00 since the start of 2027. */
export const testMedication = (overrides = {}) => ({
  name: 'Test medicine',
  dose: 500,
  unit: 'mg',
  times: ['08:00'],
  active: true,
  since: '2027-01-01T00:00:00+00:00',
  earlier: [],
  ...overrides,
});
