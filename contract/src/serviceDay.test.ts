import fc from 'fast-check';
import { expect, it } from 'vitest';
import { serviceDay } from './serviceDay';

it('turns the day at 15:00 UTC', () => {
  expect(serviceDay(new Date('2026-12-31T14:59:59.999Z'))).toBe('2026-12-31');
  expect(serviceDay(new Date('2026-12-31T15:00:00.000Z'))).toBe('2027-01-01');
});

it('agrees with the time zone database', () => {
  const inSeoul = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Seoul' });
  const instants = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(serviceDay(instant)).toBe(inSeoul.format(instant));
    }),
    { seed: 1 },
  );
});
