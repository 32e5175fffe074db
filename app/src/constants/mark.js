/** Five tally strokes on a 100 by 100 grid. dev/drawIcons.js makes the app's icons from them. */
export const MARK = { path: 'M32 29V71M44 29V71M56 29V71M68 29V71M23 61L77 39', strokeWidth: 6 };
