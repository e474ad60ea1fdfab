import pLimit from 'p-limit';
import { z } from 'zod';

import type { KeyValueStore } from './KeyValueStore';

export interface TableDefinition<Value> {
  key: string;
  /** What the user calls the content, in the plural: "known hosts". */
  label: string;
  version: number;
  schema: z.ZodType<Value>;
  initialValue: Value;
}

export type TableProblem = 'writeFailed' | 'readFailed' | 'corrupt' | 'newerVersion';

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Returns the text that is stored under `definition.key`. */
export function serializeTable<Value>(definition: TableDefinition<Value>, value: Value): string {
  return JSON.stringify({ version: definition.version, data: value });
}

/**
 * One versioned, validated JSON value in the key-value store. A stored value that cannot be read is
 * never overwritten: the table then works in memory only, until `recover` has copied that value aside.
 */
export class Table<Value> {
  private readonly runInOrder = pLimit(1);
  private value: Value;
  private isWritable = false;
  private isDirty = false;
  private unreadableText: string | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly definition: TableDefinition<Value>,
    private readonly reportProblem: (problem: TableProblem | null) => void,
  ) {
    this.value = definition.initialValue;
  }

  /** Resolves with the stored value, or with `initialValue` if there is none or it is unreadable. */
  async load(): Promise<Value> {
    let text: string | null;
    try {
      text = await this.store.getItem(this.definition.key);
    } catch {
      this.reportProblem('readFailed');
      return this.value;
    }
    const problem = text === null ? null : this.parseText(text);
    this.isWritable = problem === null;
    this.unreadableText = problem === null ? null : text;
    this.reportProblem(problem);
    return this.value;
  }

  /** Resolves with whether `value`, or a later one, is now stored. Never rejects. */
  save(value: Value): Promise<boolean> {
    this.value = value;
    this.isDirty = true;
    return this.runInOrder(() => this.writeValue());
  }

  /** Writes the value in memory again, after copying an unreadable stored value to a backup key. */
  async recover(): Promise<boolean> {
    if (this.unreadableText !== null) {
      try {
        await this.store.setItem(`${this.definition.key}.unreadable.${Date.now()}`, this.unreadableText);
      } catch {
        return false;
      }
      this.unreadableText = null;
      this.isWritable = true;
    }
    return this.save(this.value);
  }

  private parseText(text: string): TableProblem | null {
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      if (version > this.definition.version) return 'newerVersion';
      this.value = this.definition.schema.parse(data);
      return null;
    } catch {
      return 'corrupt';
    }
  }

  private async writeValue(): Promise<boolean> {
    if (!this.isWritable) return false;
    if (!this.isDirty) return true;
    this.isDirty = false;
    try {
      await this.store.setItem(this.definition.key, serializeTable(this.definition, this.value));
      this.reportProblem(null);
      return true;
    } catch {
      this.isDirty = true;
      this.reportProblem('writeFailed');
      return false;
    }
  }
}
