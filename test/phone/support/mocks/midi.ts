jest.mock('../../../../src/platform/phone/specs/NativeMidi', () => {
  const { FakeNativeMidi } = require('../../../support/fakeNativeMidi');
  return { __esModule: true, default: new FakeNativeMidi() };
});
