// The figures as the manual defines them, worked out slowly from what was done to each lead.
// It shares no code with the product, so that the two cannot be wrong in the same way.

const DAY = 86_400_000;
const STEPS = ['new', 'negotiating', 'scheduled', 'done'];
const STAGES = [...STEPS, 'aftercare', 'lost'];
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const PASSES = {
  new: STAGES,
  negotiating: ['negotiating', 'scheduled', 'done', 'aftercare'],
  scheduled: ['scheduled', 'done', 'aftercare'],
  done: ['done', 'aftercare'],
};

function follow({ origin, createdAt, fields, importedAs, actions }, id) {
  const stayOf = ({ stage, reason, appointmentIn }, at) => ({
    stage,
    at,
    reason: stage === 'lost' ? (reason ?? null) : null,
    appointment: stage === 'scheduled' ? at + appointmentIn : null,
  });
  const lead = {
    id,
    origin,
    createdAt,
    ...(origin === 'whatsapp' ? { ownerId: 'admin', source: 'whatsapp', examIds: [] } : fields),
    stays: [stayOf(origin === 'import' ? importedAs : { stage: 'new' }, createdAt)],
    events: [],
  };
  const noteMove = at => lead.events.push({ kind: 'move', to: lead.stays.at(-1).stage, at });

  for (const action of actions) {
    const { does, at } = action;
    const current = lead.stays.at(-1);
    if (does === 'delete') return null;
    if (does === 'edit') Object.assign(lead, action.fields);
    if (does === 'inbound') lead.events.push({ kind: 'inbound', at });
    if (does === 'echo' || does === 'log') {
      lead.events.push({ kind: action.type === 'note' ? 'note' : 'contact', at });
    }
    if (does === 'undo' && lead.stays.length > 1) {
      lead.stays.pop();
      noteMove(at);
    }
    if (does === 'move') {
      const next = stayOf(action, at);
      const isSame = ['stage', 'reason', 'appointment'].every(key => next[key] === current[key]);
      if (isSame) continue;
      const lastMove = lead.events.findLast(event => event.kind === 'move');
      const isSlip =
        lead.stays.at(-2)?.stage === next.stage &&
        lastMove.at === current.at &&
        at - current.at <= 5 * 60_000;
      if (isSlip) lead.stays.pop();
      if (isSlip || next.stage === current.stage) next.at = lead.stays.pop().at;
      lead.stays.push(next);
      noteMove(at);
    }
  }
  return lead;
}

/** The lead with only what had happened by then. */
const asOf = (lead, time) => ({
  ...lead,
  stays: lead.stays.filter(({ at }) => at <= time),
  events: lead.events.filter(({ at }) => at <= time),
});

const stageOf = lead => lead.stays.at(-1).stage;
const reachedAt = (lead, step) => lead.stays.find(({ stage }) => PASSES[step].includes(stage))?.at;
const hasReached = (lead, step) => step !== undefined && reachedAt(lead, step) !== undefined;
const timesOf = (lead, kinds) =>
  lead.events.filter(({ kind }) => kinds.includes(kind)).map(({ at }) => at);
const respondedAt = lead =>
  lead.events.find(({ kind, to }) => kind === 'contact' || (kind === 'move' && to !== 'lost'))?.at;
const notImported = leads => leads.filter(lead => lead.origin !== 'import');

const percent = (part, whole) => (whole ? Math.round((part * 1000) / whole + 1e-9) / 10 : null);

function median(values) {
  const sorted = values.filter(value => !Number.isNaN(value)).sort((one, other) => one - other);
  const middle = (sorted.length - 1) / 2;
  const medianMs = (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
  return { medianMs: sorted.length ? medianMs : null, count: sorted.length };
}

function tally(leads) {
  const converted = leads.filter(lead => hasReached(lead, 'done')).length;
  return { created: leads.length, converted, conversionRate: percent(converted, leads.length) };
}

function firstResponse(leads) {
  const arrived = leads.filter(lead => lead.origin === 'whatsapp');
  return { ...median(arrived.map(lead => respondedAt(lead) - lead.createdAt)), of: arrived.length };
}

function timeInStage(lead, stage) {
  const finished = lead.stays.flatMap((stay, index) =>
    stay.stage === stage && lead.stays[index + 1] ? [lead.stays[index + 1].at - stay.at] : []
  );
  return finished.length ? finished.reduce((sum, time) => sum + time) : NaN;
}

const formats = new Map();
function onClock(time, timeZone) {
  if (!formats.has(timeZone)) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit', hour: 'numeric' };
    const options = { ...fields, weekday: 'short', hourCycle: 'h23', timeZone };
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  const parts = formats.get(timeZone).formatToParts(time);
  const { year, month, day, hour, weekday } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value])
  );
  return { day: `${year}-${month}-${day}`, hour: Number(hour), weekday: WEEKDAYS.indexOf(weekday) };
}

const addDays = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

function daysOf({ from, to }) {
  const days = [];
  for (let day = from; day <= to; day = addDays(day, 1)) days.push(day);
  return days;
}

function firstMomentOf(day, timeZone) {
  let time = Date.parse(day) - DAY / 2;
  while (onClock(time, timeZone).day < day) time += 15 * 60_000;
  return time;
}

function periodBefore(period) {
  const to = addDays(period.from, -1);
  const days = daysOf(period);
  const firsts = [...days, addDays(period.to, 1)].map(day => day.endsWith('-01'));
  const isMonth = firsts[0] && firsts.at(-1) && firsts.filter(Boolean).length === 2;
  return { from: isMonth ? `${to.slice(0, 8)}01` : addDays(period.from, -days.length), to };
}

function barsOf(period) {
  const days = daysOf(period);
  const unit = days.length <= 45 ? 'day' : days.length <= 182 ? 'week' : 'month';
  const bars = [];
  for (const day of days) {
    const starts = { day: true, week: new Date(day).getUTCDay() === 1, month: day.endsWith('-01') };
    if (starts[unit] || bars.length === 0) bars.push({ from: day });
    bars.at(-1).to = day;
  }
  return { unit, bars };
}

/** One row for each key that a lead has, the largest first. */
function rows(leads, keysOf, rowOf) {
  return [...new Set(leads.flatMap(keysOf))]
    .sort((one, other) => ((one ?? '') < (other ?? '') ? -1 : 1))
    .map(key => [key, leads.filter(lead => keysOf(lead).includes(key))])
    .sort(([, one], [, other]) => other.length - one.length)
    .map(([key, group]) => rowOf(key, group));
}

export function naiveSummary(histories, { period, filters, timeZone, now: instant }) {
  const now = Date.parse(instant);
  const everyone = histories.map(follow).filter(Boolean);
  const leads = everyone
    .filter(lead => [undefined, lead.ownerId].includes(filters.ownerId))
    .filter(lead => [undefined, lead.source].includes(filters.source))
    .filter(lead => [undefined, ...lead.examIds].includes(filters.examId))
    .filter(lead => [undefined, lead.origin === 'import'].includes(filters.imported));

  const isIn = (time, { from, to }) =>
    time !== undefined && onClock(time, timeZone).day >= from && onClock(time, timeZone).day <= to;
  const createdIn = (group, days) => group.filter(lead => isIn(lead.createdAt, days));
  const doneIn = (group, days) => group.filter(lead => isIn(reachedAt(lead, 'done'), days));
  const timeTo = (group, step) =>
    median(notImported(group).map(lead => reachedAt(lead, step) - lead.createdAt));
  const headline = (group, days) => {
    const created = createdIn(group, days);
    return {
      period: days,
      ...tally(created),
      doneInPeriod: doneIn(group, days).length,
      lost: created.filter(lead => stageOf(lead) === 'lost').length,
      firstResponse: firstResponse(created),
      timeToSchedule: timeTo(created, 'scheduled'),
      timeToDone: timeTo(created, 'done'),
    };
  };

  const before = periodBefore(period);
  const then = now - (firstMomentOf(period.from, timeZone) - firstMomentOf(before.from, timeZone));
  const leadsThen = leads.filter(lead => lead.createdAt <= then).map(lead => asOf(lead, then));
  const cohort = createdIn(leads, period);
  const clocks = cohort.map(lead => ({ ...lead, ...onClock(lead.createdAt, timeZone) }));
  const done = doneIn(leads, period);
  const { unit, bars } = barsOf(period);

  return {
    ...headline(leads, period),
    previous: headline(leadsThen, before),
    imported: cohort.length - notImported(cohort).length,
    attention: {
      waiting: everyone.filter(
        lead =>
          Math.max(...timesOf(lead, ['inbound'])) >
          Math.max(...timesOf(lead, ['contact', 'note', 'move']))
      ).length,
      stalled: leads
        .filter(lead => ['new', 'negotiating'].includes(stageOf(lead)))
        .filter(lead => lead.origin !== 'import' || lead.events.length > 0)
        .map(lead => Math.max(lead.createdAt, ...timesOf(lead, ['inbound', 'contact', 'move'])))
        .filter(last => last <= now - 7 * DAY).length,
      pastAppointments: leads.filter(
        lead => stageOf(lead) === 'scheduled' && lead.stays.at(-1).appointment < now
      ).length,
    },
    seriesUnit: unit,
    series: bars.map(bar => ({
      ...bar,
      ...tally(clocks.filter(({ day }) => day >= bar.from && day <= bar.to)),
    })),
    funnel: STEPS.map((step, index) => {
      const reached = cohort.filter(lead => hasReached(lead, step));
      const stopped = reached.filter(lead => !hasReached(lead, STEPS[index + 1]));
      const wentOn = reached.length - stopped.length;
      return {
        step,
        reached: reached.length,
        wentOn,
        wentOnRate: step === 'done' ? null : percent(wentOn, reached.length),
        open: stopped.filter(lead => stageOf(lead) !== 'lost').length,
        lost: stopped.filter(lead => stageOf(lead) === 'lost').length,
        timeInStage: median(notImported(cohort).map(lead => timeInStage(lead, step))),
      };
    }),
    byStage: Object.fromEntries(
      STAGES.map(stage => [stage, cohort.filter(lead => stageOf(lead) === stage).length])
    ),
    bySource: rows(
      cohort,
      lead => [lead.source],
      (source, group) => ({ source, ...tally(group) })
    ),
    byExam: rows(
      cohort,
      lead => (lead.examIds.length ? lead.examIds : [null]),
      (examId, group) => ({ examId, ...tally(group) })
    ),
    byMember: [...new Set([...cohort, ...done].map(lead => lead.ownerId))]
      .sort()
      .map(memberId => {
        const owned = group => group.filter(lead => lead.ownerId === memberId);
        return {
          memberId,
          ...tally(owned(cohort)),
          doneInPeriod: owned(done).length,
          firstResponse: firstResponse(owned(cohort)),
        };
      })
      .sort((one, other) => other.created - one.created),
    lossReasons: rows(
      cohort.filter(lead => stageOf(lead) === 'lost'),
      lead => [lead.stays.at(-1).reason],
      (reason, group) => ({
        reason,
        count: group.length,
        from: rows(
          group,
          lead => [lead.stays.at(-2)?.stage ?? null],
          (stage, { length }) => ({ stage, count: length })
        ),
      })
    ),
    arrivals: WEEKDAYS.map((_, weekday) =>
      Array.from(
        { length: 24 },
        (_, hour) =>
          notImported(clocks).filter(lead => lead.weekday === weekday && lead.hour === hour).length
      )
    ),
  };
}
