import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { createCoreStores, loadCoreStores } from '@/stores/createCoreStores';
import type { PromptType } from '@/stores/sessions/promptStore';

import type { FakeDevice } from '../../../dev/fakes/FakeDevice';

/** Creates and loads the core stores on `device`, without any screen. */
export async function startCoreStores(device: FakeDevice) {
  const stores = createCoreStores({
    ...device,
    keyOperations,
    createTransport: (profile) => device.network.createTransport(profile),
  });
  await loadCoreStores(stores);

  /** Resolves with the prompt on screen, once there is one. */
  function waitForPrompt() {
    return new Promise((resolve) => {
      const checkQueue = () => {
        const [prompt] = stores.prompts.getState().queue;
        if (!prompt) return;
        unsubscribe();
        resolve(prompt);
      };
      const unsubscribe = stores.prompts.subscribe(checkQueue);
      checkQueue();
    });
  }

  return {
    ...stores,
    waitForPrompt,
    connect: (sessionId: string) => stores.sessions.getState().connect(sessionId),
    getSession: (sessionId: string) => stores.sessions.getState().sessions[sessionId],
    /** Answers the next prompt, which must be of `expectedType`. Resolves with that prompt. */
    async answerPrompt(expectedType: PromptType, answer: unknown) {
      const prompt = await waitForPrompt();
      expect(prompt.type).toBe(expectedType);
      prompt.respond(answer);
      return prompt;
    },
  };
}
