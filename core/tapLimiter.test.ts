import { createTapLimiter } from './tapLimiter';

function createTimestamps(touchCount, intervalMs, startMs = 0) {
  return Array.from({ length: touchCount }, (_, index) => startMs + index * intervalMs);
}

function countAccepted(timestamps) {
  return timestamps.filter(createTapLimiter()).length;
}

it('accepts 20 of 100 touches within one second', () => {
  expect(countAccepted(createTimestamps(100, 10))).toBe(20);
});

it('accepts 20 touches in total from 60 per second for a minute', () => {
  expect(countAccepted(createTimestamps(3_600, 1_000 / 60))).toBe(20);
});

it('accepts every touch at exactly 20 per second', () => {
  expect(countAccepted(createTimestamps(200, 50))).toBe(200);
});

it('accepts two thumbs at 5 per second each that land 10 ms apart', () => {
  const timestamps = createTimestamps(50, 200).flatMap((timestamp) => [timestamp, timestamp + 10]);
  expect(countAccepted(timestamps)).toBe(100);
});

it('accepts touches again one second after a burst', () => {
  expect(countAccepted([...createTimestamps(100, 10), ...createTimestamps(5, 200, 2_000)])).toBe(
    25,
  );
});

it('accepts a touch timed by a clock with an earlier origin', () => {
  expect(countAccepted([...createTimestamps(30, 200, 900_000), 0])).toBe(31);
});
