import { getFailureReason } from './backendError';

it.each([
  [{ code: 'functions/internal' }, 'unreachable'],
  [{ code: 'functions/unauthenticated' }, 'unreachable'],
  [{ name: 'TimeoutError' }, 'unreachable'],
  [{ code: 'functions/invalid-argument' }, 'refused'],
  [{ code: 'permission-denied' }, 'refused'],
  [{ code: 'functions/resource-exhausted', details: { reason: 'group-full' } }, 'group-full'],
])('classifies %j as %s', (properties, expected) => {
  expect(getFailureReason(Object.assign(new Error(), properties))).toBe(expected);
});
