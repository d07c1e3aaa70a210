// Each test starts on Friday 8 January 2027 at 06:00 in Kolkata.
beforeEach(() => jest.setSystemTime(new Date('2027-01-08T06:00+05:30')));
afterEach(() => jest.clearAllTimers());
