import { buildSession } from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { setTimeZone } from '../../../../test/support/timeZone';
import { formatDate } from '../../../domain/calendar/formatDate';
import { getMonth, toTimestamp } from '../../../domain/calendar/localDate';
import { formatSessionDuration } from '../../../domain/history/formatSession';
import { buildMonthCalendar } from '../../../domain/history/monthCalendar';
import { applySessionDetails, getSessionDetails } from '../../../domain/history/sessionDetails';
import { createEmptySession } from '../../../domain/session/createSession';
import { selectSchedule } from '../../schedule/scheduleSelectors';
import { historyApi } from '../historyApi';
import { saveSession } from '../sessionThunks';

const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
];

function moveSession(session, changes) {
  return applySessionDetails(session, { ...getSessionDetails(session), ...changes });
}

async function listTrainedDays(store, month) {
  const sessions = await store
    .dispatch(historyApi.endpoints.getMonthSessions.initiate(month))
    .unwrap();
  const schedule = selectSchedule(store.getState());
  return buildMonthCalendar(month, { today: '2027-01-11', sessions, recordResults: [], schedule })
    .flat()
    .filter(day => day?.sessions.length > 0)
    .map(day => formatDate(day.date, 'long'));
}

it('changes the offset of Date with the time zone', () => {
  const offsets = TIME_ZONES.map(timeZone => {
    setTimeZone(timeZone);
    return new Date('2027-01-01').getTimezoneOffset();
  });
  expect(offsets).toEqual([-840, 660, -345, 180]);
});

describe.each(TIME_ZONES)('a session started at 00:15 on 1 January in %s', homeZone => {
  it.each(TIME_ZONES)('shows on that date in %s', async viewingZone => {
    setTimeZone(homeZone);
    const { store } = await createTestStore();
    const session = createEmptySession('session', 'Workout', toTimestamp('2027-01-01', '00:15'));
    await store.dispatch(saveSession({ ...session, status: 'completed' }));

    setTimeZone(viewingZone);

    expect(await listTrainedDays(store, '2027-01')).toEqual(['Friday 1 January']);
  });
});

it('keeps the date and timestamps when a note is edited in another time zone', () => {
  setTimeZone('Pacific/Kiritimati');
  const session = buildSession();
  setTimeZone('Pacific/Pago_Pago');
  expect(moveSession(session, { note: 'Jet lag' })).toEqual({ ...session, note: 'Jet lag' });
});

describe.each([
  ['America/New_York', '2026-03-08', '02:30', 'Sunday 8 March'],
  ['America/New_York', '2026-11-01', '01:30', 'Sunday 1 November'],
  ['America/Santiago', '2026-09-06', '00:00', 'Sunday 6 September'],
  ['Europe/London', '2026-10-25', '23:59', 'Sunday 25 October'],
])(
  'a session moved to the clock change in %s on %s at %s',
  (timeZone, date, startTime, expectedDay) => {
    beforeEach(() => setTimeZone(timeZone));

    it('shows on that date', async () => {
      const { store } = await createTestStore();
      await store.dispatch(saveSession(moveSession(buildSession(), { date, startTime })));
      expect(await listTrainedDays(store, getMonth(date))).toEqual([expectedDay]);
    });

    it('keeps its duration', () => {
      expect(formatSessionDuration(moveSession(buildSession(), { date, startTime }))).toBe('1 h');
    });
  },
);
