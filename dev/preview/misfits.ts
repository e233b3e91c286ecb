import { TOUCH_TARGET } from '../../src/libs/theme';

// Japanese and Korean may break anywhere, and any word at a hyphen.
const WORD = /[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Arab}\p{sc=Deva}\p{M}\d]+/gu;
const UNTRANSLATED = /\{\{|^[a-z]+(\.\w+){2,}$|\b(undefined|NaN)\b/;
const CONTROLS = 'button, [role=tab], [role=radio], [role=checkbox]';

const isShown = (element: Element): boolean =>
  element.checkVisibility({ opacityProperty: true }) &&
  !element.closest('[aria-hidden=true]');

const scrollsSideways = (element: Element | null): boolean =>
  element !== null &&
  (getComputedStyle(element).overflowX === 'auto' ||
    scrollsSideways(element.parentElement));

const splitWordIn = (text: Text): string | undefined => {
  const range = document.createRange();
  return [...text.data.matchAll(WORD)].find(({ 0: word, index }) => {
    range.setStart(text, index);
    range.setEnd(text, index + word.length);
    const lines = [...range.getClientRects()].filter(line => line.width > 0);
    return lines.some(line => line.top > (lines[0]?.top ?? 0) + 8);
  })?.[0];
};

const faultOf = (text: Text, label: HTMLElement): string | undefined => {
  const box = label.getBoundingClientRect();
  const frame = label.parentElement?.getBoundingClientRect() ?? box;
  // What people wrote runs in its own direction, and may be shortened or split.
  const isOurWording = label.style.direction !== '';
  const { overflowY, lineHeight } = getComputedStyle(label);
  // A tall font's empty margin overflows too, but by less than a hidden line would.
  const hidesALine =
    overflowY !== 'visible' &&
    label.scrollHeight > label.clientHeight + parseFloat(lineHeight) / 2;
  const isCut = label.scrollWidth > label.clientWidth || hidesALine;
  const split = isOurWording && !text.data.includes('@') && splitWordIn(text);

  if (isOurWording && UNTRANSLATED.test(text.data)) {
    return 'is not wording';
  }
  if (isOurWording && isCut) {
    return 'is cut short';
  }
  if (split) {
    return `splits "${split}"`;
  }
  const sticksOut =
    box.left < Math.max(0, frame.left) - 1 ||
    box.right > Math.min(window.innerWidth, frame.right) + 1;
  return sticksOut && !scrollsSideways(label) ? 'sticks out' : undefined;
};

/** The words on screen that do not fit their place, and the controls too small for a thumb. */
export const findMisfits = (): string[] => {
  const words = [...document.querySelectorAll<HTMLElement>('body [dir=auto]')]
    .filter(isShown)
    .flatMap(label =>
      [...label.childNodes].flatMap(text => {
        const fault = text instanceof Text && faultOf(text, label);
        return fault ? `"${text.textContent?.slice(0, 60)}" ${fault}` : [];
      }),
    );
  const controls = [...document.querySelectorAll(CONTROLS)]
    .filter(isShown)
    .flatMap(control => {
      const { width, height } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < TOUCH_TARGET
        ? `"${control.ariaLabel ?? control.textContent}" is too small to tap`
        : [];
    });
  return [...new Set([...words, ...controls])];
};
