import { raceAbort } from '../concurrency/raceAbort';
import type { Conflict, ConflictQuestion, ConflictResolution, Transfer } from './Transfer';

interface OpenQuestion {
  question: ConflictQuestion;
  batchId: string;
  resolve: (resolution: ConflictResolution) => void;
}

/** The conflicts that wait for the user, who sees one at a time. */
export class ConflictQuestions {
  private readonly openQuestions = new Map<number, OpenQuestion>();
  private nextId = 1;

  /** `onChange` is called when `getQuestion` has a new result. */
  constructor(private readonly onChange: () => void) {}

  getQuestion(): ConflictQuestion | null {
    const [first] = this.openQuestions.values();
    return first?.question ?? null;
  }

  getBatchId(questionId: number): string | undefined {
    return this.openQuestions.get(questionId)?.batchId;
  }

  /** Withdraws the question, and rejects with a CancelledError, if `signal` aborts. */
  async askQuestion(
    { id: transferId, batchId, direction }: Transfer,
    conflict: Conflict & { canApplyToAll: boolean },
    signal: AbortSignal,
  ): Promise<ConflictResolution> {
    const question = { ...conflict, id: this.nextId++, transferId, direction };
    const answer = new Promise<ConflictResolution>((resolve) => {
      this.changeQuestions(() => this.openQuestions.set(question.id, { question, batchId, resolve }));
    });
    try {
      return await raceAbort(answer, signal);
    } catch (error) {
      this.answerQuestions((other) => other.question.transferId === transferId, null);
      throw error;
    }
  }

  answerQuestion(questionId: number, resolution: ConflictResolution): void {
    this.answerQuestions(({ question }) => question.id === questionId, resolution);
  }

  answerBatch(batchId: string, resolution: ConflictResolution): void {
    this.answerQuestions((openQuestion) => openQuestion.batchId === batchId, resolution);
  }

  /** A `resolution` of null withdraws the questions. */
  private answerQuestions(
    isMatch: (openQuestion: OpenQuestion) => boolean,
    resolution: ConflictResolution | null,
  ): void {
    this.changeQuestions(() => {
      for (const { question, resolve } of [...this.openQuestions.values()].filter(isMatch)) {
        this.openQuestions.delete(question.id);
        if (resolution) resolve(resolution);
      }
    });
  }

  private changeQuestions(change: () => void): void {
    const question = this.getQuestion();
    change();
    if (this.getQuestion() !== question) this.onChange();
  }
}
