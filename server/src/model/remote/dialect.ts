type Body = Record<string, unknown>;

/** Turns thinking off: the first on Ollama and OpenAI, the second on llama.cpp and vLLM. */
export const NO_THINKING = {
  reasoning_effort: 'none',
  chat_template_kwargs: { enable_thinking: false },
};

export const WITH_LOGPROBS = { logprobs: true, top_logprobs: 20 };
/** llama.cpp gets the bare question, where Yes and No can both rank low. It has no cap of 20. */
export const WITH_MANY_LOGPROBS = { ...WITH_LOGPROBS, top_logprobs: 1000 };

/** What a request can give up, least missed first, by the word that a server's refusal holds. */
const CONCESSIONS = {
  chat_template_kwargs: ({ chat_template_kwargs, ...body }) => body,
  stream_options: ({ stream_options, ...body }) => body,
  reasoning: ({ reasoning_effort, ...body }) => body,
  seed: ({ seed, ...body }) => body,
  max_tokens: ({ max_tokens, ...body }) => ({ ...body, max_completion_tokens: max_tokens }),
  logprobs: ({ logprobs, top_logprobs, ...body }) => body,
  temperature: ({ temperature, ...body }) => body,
} satisfies Record<string, (body: Body) => Body>;

export type Concession = keyof typeof CONCESSIONS;

const IN_ORDER = Object.keys(CONCESSIONS) as Concession[];

export function concede(body: Body, concessions: Concession[]): Body {
  return concessions.reduce<Body>((changed, concession) => CONCESSIONS[concession](changed), body);
}

/** What to give up next after a refusal: what it names, or else whatever is left. */
export function nextConcession(refusal: string, made: Concession[]): Concession | undefined {
  const words = refusal.replaceAll('max_completion_tokens', 'max_tokens');
  const named = IN_ORDER.filter((word) => words.includes(word));
  return [...named, ...IN_ORDER].find((concession) => !made.includes(concession));
}

const KEY_REFUSED =
  /\b(?:invalid|incorrect|valid|missing)[ _]api[ _]key|api[ _]key[ _](?:is )?(?:not valid|invalid|expired)/i;

/** Gemini and xAI answer a wrong key with 400. */
export function refusesKey(status: number, body: string): boolean {
  return status === 401 || (status === 400 && KEY_REFUSED.test(body));
}
