import { create } from 'zustand';
import { seededRandom } from '@/domain/common/random';
import { isLearningToRead } from '@/domain/questions/reading';
import { step } from '@/domain/round/phases';
import { rehearsalFor } from '@/domain/round/rehearsal';
import {
  CLOSED,
  type Effect,
  type RunningSession,
  type Session,
  type SessionEvent,
  type Surroundings,
} from '@/domain/round/session';
import { msUntilAdvance } from '@/domain/round/timing';
import type { Child } from '@/domain/saves';
import { currentMoment, tick } from '@/lib/clock';
import { prepareSounds, signalVerdict } from '@/lib/feedback';
import { isInForeground, onForegroundChange } from '@/lib/foreground';
import type { Given } from '@/types/content';
import type { RoundRequest } from '@/types/play';
import { prepareAd, showAdIfDue } from './adBreak';
import { activeChildOf, findChild, updateChild, updateDevice, useFamily } from './family';
import { foldHistory, useLibrary } from './library';
import { useVoice } from './voice';

// The rules are in domain/round/phases.ts. This store feeds it events, and runs the effects that it asks for.

interface PlayState {
  session: Session;
  /** Another screen, such as a lesson, lies over the round. */
  covered: boolean;
}

export const usePlay = create<PlayState>(() => ({ session: CLOSED, covered: false }));

/** Gives nothing until the child's bank and history are loaded. */
function surroundings(): Surroundings | undefined {
  const { session, covered } = usePlay.getState();
  const family = useFamily.getState();
  const { banks, histories } = useLibrary.getState();
  const child = 'childId' in session ? findChild(session.childId) : activeChildOf(family);
  const bank = child && banks[child.grade];
  const history = child && histories[child.id]?.value;
  if (!child || !bank || !history || !family.device) return undefined;

  return {
    child,
    bank,
    history,
    terms: family.device,
    moment: currentMoment(),
    random: Math.random,
    tick: tick(),
    inView: isInForeground() && !covered,
    readsAloud: isLearningToRead(child.grade) && !!useVoice.getState(),
  };
}

function run(effect: Effect, childId: string): void {
  const muted = !!useFamily.getState().device?.muted;
  switch (effect) {
    case 'prepareRound':
      prepareSounds();
      return prepareAd();
    case 'showAd':
      return void showAdIfDue().then((shown) => dispatch({ type: 'adEnded', shown }));
    case 'signalRight':
    case 'signalWrong':
      return signalVerdict({ correct: effect === 'signalRight', muted });
    case 'foldHistory':
      return void foldHistory(childId);
  }
}

let timer: ReturnType<typeof setTimeout> | undefined;

function dispatch(event: SessionEvent): void {
  clearTimeout(timer);
  const around = surroundings();
  if (!around) return usePlay.setState({ session: CLOSED });

  const { session, child, effects = [] } = step(usePlay.getState().session, event, around);
  if (child) updateChild(child.id, () => child);
  usePlay.setState({ session });

  const wait = msUntilAdvance(session, around);
  if (wait < Infinity) timer = setTimeout(advance, Math.ceil(wait));
  for (const effect of effects) run(effect, around.child.id);
}

onForegroundChange(() => dispatch({ type: 'viewChanged' }));

export function setRoundCovered(covered: boolean): void {
  usePlay.setState({ covered });
  dispatch({ type: 'viewChanged' });
}

export interface Scene {
  child: Child;
  session: RunningSession;
}

/** Gives none while a real round is open. */
export function scenesToRehearse(): Scene[] {
  const around = surroundings();
  if (!around || usePlay.getState().session.phase !== 'closed') return [];
  const sessions = rehearsalFor({ ...around, random: seededRandom(1) });
  return sessions.map((session) => ({ child: around.child, session }));
}

/** Asks for a round. With `waits`, it stays on its start card until the child taps. */
export const requestRound = (request: RoundRequest, waits = false): void =>
  dispatch({ type: 'open', request, waits });

export const startRound = (): void => dispatch({ type: 'start' });
export const submitAnswer = (given: Given): void => dispatch({ type: 'answer', given });
export const advance = (): void => dispatch({ type: 'advance' });
export const stepBack = (): void => dispatch({ type: 'back' });
export const keepPlaying = (): void => dispatch({ type: 'keepPlaying' });
export const correctMistakes = (): void => dispatch({ type: 'correct' });

/** Leaves a round or Results, for another round if one is given. */
export const leaveRound = (next?: RoundRequest): void => dispatch({ type: 'leave', next });

export const toggleMute = (): void => updateDevice(({ muted }) => ({ muted: !muted }));
