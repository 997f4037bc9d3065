import { daysText, inTimeOrder, MODE_NAMES } from '../../helpers/slots';
import { Row, Section } from '../Section';
import { MODE_LOOKS } from './WeekTimeline';

/** The slots in words. With `onEdit` each is a link. */
export function SlotList({ slots, note, onEdit }) {
  return (
    <Section note={note}>
      {inTimeOrder(slots).map((slot) => (
        <Row
          key={slot.id}
          icon={MODE_LOOKS[slot.mode].icon}
          iconColor={MODE_LOOKS[slot.mode].color}
          label={`${slot.start}–${slot.end} · ${daysText(slot.days)}`}
          detail={`${MODE_NAMES[slot.mode]} at ${slot.powerKw} kW to ${slot.targetSocPct}%`}
          onPress={onEdit && (() => onEdit(slot))}
        />
      ))}
    </Section>
  );
}
