import type { Random } from '../random';
import { INK, repeat, SIDE } from './light';
import type { Palette } from './palettes';

function raisedArm(random: Random, side: number): string {
  const hand = { x: side * random.between(16, 52), y: random.between(-78, -56) };
  const elbow = `${side * random.between(42, 52)} -8`;
  return `<path d="M${side * 26} 44L${elbow}" stroke-width="15"/><path d="M${elbow}L${hand.x} ${hand.y}" stroke-width="11"/>
    <ellipse cx="${hand.x}" cy="${hand.y - 5}" rx="7.5" ry="10.5"/>`;
}

/** One silhouette from the waist up, with its head at `x, y`. */
export function figure(random: Random, x: number, y: number, scale: number, cheer: number): string {
  const hair = random.pick([
    '',
    '',
    '<circle cy="-23" r="9"/>',
    '<path d="M-18 -4Q-27 30 -20 40H20Q27 30 18 -4Z"/>',
    '<circle cy="-5" r="22"/>',
  ]);
  const arms = [-1, 1].map((side) => (random.chance(cheer) ? raisedArm(random, side) : '')).join('');
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${random.between(-5, 5)})" stroke-width="0" stroke-linecap="round">
    <ellipse rx="16.5" ry="20.5"/>${hair}
    <path d="M-8 14V24Q-12 31 -27 35Q-40 39 -42 62L-46 400H46L42 62Q40 39 27 35Q12 31 8 24V14Z"/>${arms}</g>`;
}

export function silhouettes(colour: string, figures: string, opacity = 1): string {
  return `<g fill="${colour}" stroke="${colour}" opacity="${opacity}">${figures}</g>`;
}

/** Three rows of people, darker and larger toward the viewer. */
export function crowd(random: Random, { deep }: Palette, horizon: number): string {
  const row = (count: number, y: number, scale: number): string =>
    repeat(count + 1, (index) =>
      figure(
        random,
        ((index + random.between(-0.3, 0.3)) * SIDE) / count,
        y + random.between(-16, 16) * scale,
        scale * random.between(0.92, 1.08),
        0.2,
      ),
    );
  return (
    silhouettes(deep, row(24, horizon, 0.6), 0.7) +
    silhouettes(INK, row(15, horizon + 70, 0.95), 0.72) +
    silhouettes(INK, row(9, horizon + 190, 1.5))
  );
}
