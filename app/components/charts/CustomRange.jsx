import { MAX_RANGE_DAYS } from '@solar-monitor/domain/chartRange.js';
import { useState } from 'react';

import { checkCustomDates, EARLIEST_DATE } from '../../helpers/chartDates';
import { dateText } from '../../helpers/formatTime';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { DateTimeField } from '../DateTimeField';
import { FieldPair } from '../FieldPair';

/** Picks a first and a last day. Nothing is fetched for a half-typed date, only on Show. */
export function CustomRange({ dates, today, onChange }) {
  const [draft, setDraft] = useState(dates);
  const [verdict, setVerdict] = useState({});

  function show() {
    const checked = checkCustomDates(draft, today);
    setVerdict(checked);
    if (!checked.dates) return;
    setDraft(checked.dates);
    onChange(checked.dates);
  }

  const field = (name) => ({
    value: draft[name],
    error: verdict.errors?.[name],
    min: EARLIEST_DATE,
    max: today,
    onChange(date) {
      setDraft({ ...draft, [name]: date });
      setVerdict({});
    },
  });

  return (
    <Card>
      <FieldPair minWidth={150}>
        <DateTimeField label="From" {...field('from')} />
        <DateTimeField label="To" {...field('to')} />
      </FieldPair>
      {verdict.capped && (
        <Banner
          tone="warning"
          message={`A range can be at most ${MAX_RANGE_DAYS} days`}
          detail={`It now starts on ${dateText(verdict.dates.from)}.`}
        />
      )}
      <Button compact label="Show" onPress={show} />
    </Card>
  );
}
