import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';
import { shownChoice, type SoloSession } from '../../rules/solo/session';
import { placeOf, selectActive } from '../../stores/sessions';

/** Reads from the session as it is now, which can hold an answer that the screen's copy lacks. */
export const useLatest = <T>(session: SoloSession, read: (latest: SoloSession) => T): T =>
  useAppSelector((state) => read(selectActive(state, placeOf(session)) ?? session), shallowEqual);

/** The place on screen of the choice made for the present question. */
export const useAnswer = (session: SoloSession): number | null =>
  useLatest(session, ({ items, position }) => shownChoice(items[position]!));
