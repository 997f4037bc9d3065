const INTERRUPTED = 'The gateway was interrupted while carrying this out. Check the site.';

const answerOf = ({ id, error }) => (error === null ? { id, ok: true } : { id, ok: false, error });

/** Carries out commands at most once each and never late, and remembers the answers. */
export function createCommandLog({ spool, now, carryOut }) {
  function attempt(command) {
    if (!(now() < Date.parse(command.expiresAt)))
      return 'The command arrived after it had expired.';
    // Saved first, so that a kill in the middle cannot lead to a second run.
    spool.saveResult(command, INTERRUPTED);
    try {
      carryOut(command);
      return null;
    } catch (error) {
      return error.message;
    }
  }

  return {
    answers: () => spool.results().map(answerOf),

    answer(command) {
      const earlier = spool.resultOf(command.id);
      if (earlier) return answerOf(earlier);
      const error = attempt(command);
      spool.saveResult(command, error);
      return answerOf({ id: command.id, error });
    },
  };
}
