import { MINUTE_MS } from '@/utils/instants';
import { buildSession } from '@test/factories/sessions';

import { formatTimer } from '../durations';
import {
  appendCheckpoint,
  closeTimeline,
  computeDurationAt,
  findOverrunSession,
  getLastCheckpoint,
  type Timeline,
} from '../timeline';

const parseTime = (time: string) => Date.parse(`2027-04-20T${time}:00Z`);

function buildCheckpoint(time: string, minuteCount: number, isRecording: boolean) {
  return { time: parseTime(time), durationMs: minuteCount * MINUTE_MS, isRecording };
}

const STARTED_AT_TEN: Timeline = [buildCheckpoint('10:00', 0, true)];

it.each([
  ['09:00', 0],
  ['10:15', 15],
  ['10:25', 20],
  ['10:50', 40],
])('maps %s to minute %i of audio that was paused from 10:20 to 10:30', (time, expectedMinute) => {
  const timeline: Timeline = [
    ...STARTED_AT_TEN,
    buildCheckpoint('10:20', 20, false),
    buildCheckpoint('10:30', 20, true),
  ];

  expect(computeDurationAt(timeline, parseTime(time))).toBe(expectedMinute * MINUTE_MS);
});

it('dates a pause that was observed late by its duration', () => {
  const timeline = appendCheckpoint(STARTED_AT_TEN, buildCheckpoint('11:30', 20, false));

  expect(getLastCheckpoint(timeline)).toEqual(buildCheckpoint('10:20', 20, false));
});

it('keeps the duration when an ended capture reports none', () => {
  const timeline = appendCheckpoint(STARTED_AT_TEN, buildCheckpoint('10:45', 0, false));

  expect(getLastCheckpoint(timeline)).toEqual(buildCheckpoint('10:45', 45, false));
});

it('ends at the three-hour limit', () => {
  const timeline = closeTimeline(STARTED_AT_TEN, parseTime('18:00'));

  expect(getLastCheckpoint(timeline)).toEqual(buildCheckpoint('13:00', 180, false));
});

it.each([
  ["another patient's session", {}, true],
  ['a session of the same patient', { patient: 'patient-1' }, false],
  ['a cancelled session', { status: 'cancelled' }, false],
  ['a missed session', { status: 'missed' }, false],
  ['an earlier session', { start: '2027-04-20T09:00:00Z' }, false],
  ['a session that starts as the audio ends', { start: '2027-04-20T11:20:00Z' }, false],
])('audio from 10:00 to 11:20 overruns %s: %j gives %s', (_, fields, isOverrun) => {
  const session = buildSession({ patient: 'patient-2', start: '2027-04-20T11:00:00Z', ...fields });
  const timeline = closeTimeline(STARTED_AT_TEN, parseTime('11:20'));

  expect(findOverrunSession(timeline, 'patient-1', [session]) === session).toBe(isOverrun);
});

it.each([
  [999, '00:00'],
  [1_927_000, '32:07'],
  [3_727_000, '1:02:07'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});
