const COMMIT_WIDTH_FRACTION = 1 / 3;
const FLICK_MIN_VELOCITY = 800;
const FLICK_MIN_DISTANCE = 24;

/** Returns the horizontal distance at which releasing a card answers it. */
export function getCommitDistance(cardWidth: number): number {
  'worklet';
  return cardWidth * COMMIT_WIDTH_FRACTION;
}

/**
 * Returns the answer that a released drag gives (right is true, left is
 * false), or null when the card springs back. A flick towards the centre
 * cancels the drag at any distance.
 */
export function resolveSwipe(
  translationX: number,
  velocityX: number,
  cardWidth: number,
): boolean | null {
  'worklet';
  const distance = Math.abs(translationX);
  const isFlick = Math.abs(velocityX) >= FLICK_MIN_VELOCITY;
  const isCommitted = isFlick
    ? translationX * velocityX > 0 && distance >= FLICK_MIN_DISTANCE
    : distance > getCommitDistance(cardWidth);
  return isCommitted ? translationX > 0 : null;
}
