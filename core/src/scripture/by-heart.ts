/** The taps from a whole verse to none of it. */
export const LEARNING_STEPS = 5;

export interface LearnedWord {
  /** Punctuation stays in sight, as a cue. */
  before: string;
  word: string;
  after: string;
  hidden: boolean;
}

const PARTS = /^([“‘"'([]*)(.*?)([”’"')\].,;:!?—…]*)$/;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** A verse after `step` taps. Each hides more words, spread evenly through it, and none comes back. */
export function wordsAtStep(text: string, step: number): LearnedWord[] {
  const pieces = (text.match(/[^\s—]+—?|—/g) ?? []).map((piece, place) => {
    const [, before = '', word = '', after = ''] = PARTS.exec(piece) ?? [];
    // The first word goes last, since it starts him off.
    return { before, word, after, turn: 1 - ((place * GOLDEN_RATIO) % 1) };
  });
  const queue = pieces.filter(({ word }) => word).sort((a, b) => a.turn - b.turn);
  const gone = new Set(queue.slice(0, Math.max(step, Math.floor((queue.length * step) / LEARNING_STEPS))));
  return pieces.map((piece) => ({
    before: piece.before,
    word: piece.word,
    after: piece.after,
    hidden: gone.has(piece),
  }));
}
