// Predicts the outcome from the order of the edits alone. It knows nothing of timestamps.

interface Edit {
  value: unknown;
  /** What the device showed when the edit was made. Undefined where values repeat. */
  seenValue: unknown;
  /** An edit with a greater priority wins whatever its time, as progress does by its date. */
  priority: string;
  /** False between a change of the device's clock and its next complete sync. */
  isClockCorrected: boolean;
}

export class Oracle {
  /** By task id and field, in the order in which the edits were made. */
  private readonly histories = new Map<string, { id: string; field: string; edits: Edit[] }>();

  recordEdit(id: string, field: string, edit: Edit) {
    const key = `${id}.${field}`;
    if (!this.histories.has(key)) this.histories.set(key, { id, field, edits: [] });
    this.histories.get(key).edits.push(edit);
  }

  /**
   * Returns the values that each field may end with. That is the latest edit alone, unless an
   * unseen edit was made on a clock that had just been changed, whose true time nobody can know.
   */
  listExpectations() {
    return [...this.histories.values()].map(({ id, field, edits }) => {
      const maxPriority = edits
        .map(({ priority }) => priority)
        .sort()
        .at(-1);
      const candidates = edits.filter(({ priority }) => priority === maxPriority);
      const winners = candidates.filter(
        (edit, index) => !candidates.slice(index + 1).some((later) => isSuperseded(edit, later)),
      );
      return { id, field, values: winners.map(({ value }) => value) };
    });
  }

  /** Returns the values of `field` that no user saw and replaced. */
  listUnreplacedValues(field: string) {
    return [...this.histories.values()]
      .filter((history) => history.field === field)
      .flatMap(({ edits }) =>
        edits.filter(({ value }) => !edits.some(({ seenValue }) => seenValue === value)),
      )
      .map(({ value }) => value);
  }
}

function isSuperseded(edit: Edit, later: Edit) {
  return later.seenValue === edit.value || (edit.isClockCorrected && later.isClockCorrected);
}
