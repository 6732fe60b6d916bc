import { currentSitting, leaveSitting } from '../stores/sitting';
import { rootNavigation } from './rootNavigation';

function isSittingOffScreen(): boolean {
  const sitting = currentSitting();
  if (!sitting) return false;
  const name = sitting.type === 'practice' ? 'Practice' : 'Mock';
  return !rootNavigation.getRootState()?.routes.some((route) => route.name === name);
}

/** After a kill or a reload, returns to the practice or mock that was on screen. */
export function reopenSitting(): void {
  const sitting = currentSitting();
  if (!sitting || !isSittingOffScreen()) return;
  if (sitting.type === 'practice') rootNavigation.navigate('Practice');
  else rootNavigation.navigate('Mock', { attemptId: sitting.id });
}

/** Watching the stack catches every way out alike: the header, a gesture, any Back button. */
export function leaveSittingIfClosed(): void {
  if (isSittingOffScreen()) leaveSitting();
}
