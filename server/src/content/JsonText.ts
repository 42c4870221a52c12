/** An answer as PostgreSQL wrote it. Most are sent on as they are, and never parsed. */
export class JsonText<Answer> {
  constructor(readonly text: string) {}

  parse(): Answer {
    return JSON.parse(this.text) as Answer;
  }
}

export type Sendable<Answer> = Answer | JsonText<Answer>;

export function toJson(answer: unknown): string {
  return answer instanceof JsonText ? answer.text : JSON.stringify(answer);
}
