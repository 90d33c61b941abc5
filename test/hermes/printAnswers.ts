// The program that Hermes runs. It prints every case's answer, by name, as JSON.
import { CASES } from './cases';

declare function print(line: string): void;

async function printAnswers(): Promise<void> {
  const answers: Record<string, unknown> = {};
  for (const [name, run] of Object.entries(CASES)) {
    try {
      answers[name] = await run();
    } catch (error) {
      answers[name] = { thrown: error instanceof Error ? error.stack : error };
    }
  }
  print(JSON.stringify(answers));
}

void printAnswers();
