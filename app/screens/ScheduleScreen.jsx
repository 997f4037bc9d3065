import { MAX_SLOTS } from '@solar-monitor/domain/schemas/schedule.js';
import { useState } from 'react';

import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import { ObstacleNote } from '../components/controls/ObstacleNote';
import { PlanStatus } from '../components/controls/PlanStatus';
import { SlotEditor } from '../components/controls/SlotEditor';
import { SlotList } from '../components/controls/SlotList';
import { WeekTimeline } from '../components/controls/WeekTimeline';
import { Screen } from '../components/Screen';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { EmptyState, Loaded } from '../components/States';
import { usePlan } from '../hooks/usePlan';
import { useSite } from '../hooks/useSite';

const FULL_NOTE = `A site may have at most ${MAX_SLOTS} slots. Delete one to add another.`;

export function ScheduleScreen({ route }) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const plan = usePlan(siteId, 'schedule');
  const { resource, mayOperate, obstacle, locked } = plan;
  const [editing, setEditing] = useState(null);

  if (editing && mayOperate) {
    return (
      <SlotEditor
        site={site}
        plan={plan}
        original={editing.slot}
        onClose={() => setEditing(null)}
      />
    );
  }

  const isFull = resource.data?.slots.length >= MAX_SLOTS;
  const addButton = (
    <>
      <Button
        label="Add slot"
        icon="plus"
        disabled={locked || isFull}
        onPress={() => setEditing({ slot: null })}
      />
      <ObstacleNote obstacle={obstacle} />
    </>
  );

  return (
    <Screen
      wide
      title="Storage schedule"
      subtitle={site.name}
      banner={<ConnectionBanner siteId={siteId} />}
      footer={mayOperate && resource.data && addButton}
    >
      <Loaded resource={resource}>
        {({ slots }) => (
          <>
            <PlanStatus plan={plan} timezone={site.timezone} />
            {slots.length === 0 ? (
              <EmptyState
                icon="calendar-clock"
                title="No slots yet"
                message="A slot charges or discharges the battery at set times, such as when power is cheap."
              />
            ) : (
              <Columns>
                <WeekTimeline slots={slots} timezone={site.timezone} />
                <SlotList
                  slots={slots}
                  note={mayOperate && isFull && FULL_NOTE}
                  onEdit={mayOperate && !locked ? (slot) => setEditing({ slot }) : undefined}
                />
              </Columns>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
