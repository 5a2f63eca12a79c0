import { placeText } from '@paddlehatch/rules';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SceneCard } from '../drawings/SceneCard';

/** The booking's locker, drawn with its door and flag as they are. A screen reader says the title. */
export function DoorSceneCard({ booking, title, detail }) {
  useAnnouncement(title);
  return (
    <SceneCard
      eyebrow={placeText(booking)}
      title={title}
      detail={detail}
      flag={booking.beach.flag}
      isDoorOpen={booking.locker.doorClosed === false}
    />
  );
}
