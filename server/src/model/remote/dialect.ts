type Body = Record<string, unknown>;

/** Turns thinking off: the first on Ollama and OpenAI, the second on llama.cpp and vLLM. */
export const NO_THINKING = {
  reasoning_effort: 'none',
  chat_template_kwargs: { enable_thinking: false },
};

export const WITH_LOGPROBS = { logprobs: true, top_logprobs: 20 };

/** What a request can give up, by the word that a server's refusal holds. */
const CONCESSIONS = {
  reasoning: ({ reasoning_effort, ...body }) => body,
  chat_template_kwargs: ({ chat_template_kwargs, ...body }) => body,
  logprobs: ({ logprobs, top_logprobs, ...body }) => body,
  stream_options: ({ stream_options, ...body }) => body,
  max_completion_tokens: ({ max_tokens, ...body }) => ({
    ...body,
    max_completion_tokens: max_tokens,
  }),
  temperature: ({ temperature, ...body }) => body,
} satisfies Record<string, (body: Body) => Body>;

export type Concession = keyof typeof CONCESSIONS;

/** Given up one by one, least missed first, when a refusal names nothing. */
const EXTRAS: Concession[] = ['reasoning', 'chat_template_kwargs', 'logprobs'];

export function concede(body: Body, concessions: Concession[]): Body {
  return concessions.reduce<Body>((changed, concession) => CONCESSIONS[concession](changed), body);
}

/** What to give up next after a refusal, if anything is left. */
export function nextConcession(refusal: string, made: Concession[]): Concession | undefined {
  const named = (Object.keys(CONCESSIONS) as Concession[]).filter((word) => refusal.includes(word));
  return [...named, ...EXTRAS].find((concession) => !made.includes(concession));
}
