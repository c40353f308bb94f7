import OpenAI from 'openai';
import { z } from 'zod';
import { inTurns } from './modelQueue.ts';

export interface ModelSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
  /** The longest silence. Any bytes end one, and before the first word it may be `FIRST_WORD_PATIENCE` times as long. */
  timeoutMs: number;
  /** The longest whole reply. */
  deadlineMs: number;
  /** The most calls at once. */
  parallel: number;
  /** Added to each call's `maxTokens`, for a model that reasons before it answers. */
  reasoningTokens: number;
}

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  messages: ModelMessage[];
  maxTokens: number;
  temperature: number;
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  /** Whose call it is, so that students take turns. */
  studentId?: string;
  signal?: AbortSignal;
  /** Called with each new piece of the reply. */
  onText?: (piece: string) => void;
}

/** Only a `complete` reply is whole. `cut off` means that the model ran out of tokens or context. */
export type Ending = 'complete' | 'cut off' | 'cancelled' | 'silent' | 'overdue' | 'too long' | 'busy' | 'failed';

export interface ModelReply {
  /** All that arrived, however the reply ended. */
  text: string;
  ending: Ending;
  /** With `failed`: the HTTP status, if there was one. The server's message is left out, as it may quote a student. */
  status?: number;
}

export interface Model {
  /** Never throws. */
  ask(request: ModelRequest): Promise<ModelReply>;
}

export const MAX_REPLY_BYTES = 1024 * 1024;
/** The client buffers an event, or an error body, until it ends. This leaves room for a full reply sent as one. */
const MAX_EVENT_BYTES = 2 * MAX_REPLY_BYTES;

/** A server may load the model, queue the call or read a long prompt first. */
const FIRST_WORD_PATIENCE = 5;

/** Some servers send the content as a list of parts, with reasoning among them. */
const textParts = z
  .array(z.object({ type: z.string(), text: z.string().catch('') }))
  .transform((parts) => parts.flatMap(({ type, text }) => (type === 'text' ? text : [])).join(''));
const thought = z.string().catch('');
const delta = z.object({
  content: z.union([z.string(), textParts]).catch(''),
  reasoning: thought,
  reasoning_content: thought,
});

function openClient({ baseUrl, apiKey, deadlineMs }: ModelSettings, onBytes: (count: number) => void): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    apiKey: 'set in fetch',
    maxRetries: 0,
    timeout: deadlineMs,
    logLevel: 'off',
    async fetch(url, init) {
      // The client adds headers from OPENAI_* variables, which belong to another service and must not be sent here.
      const headers = { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) };
      const response = await fetch(url, { ...init, headers });
      const meter = new TransformStream<Uint8Array, Uint8Array>({
        transform(bytes, controller) {
          onBytes(bytes.length);
          controller.enqueue(bytes);
        },
      });
      return new Response(response.body?.pipeThrough(meter), response);
    },
  });
}

const firstBytes = (text: string, count: number) =>
  text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(Math.max(0, count))).read);

async function ask(settings: ModelSettings, request: ModelRequest): Promise<ModelReply> {
  const { messages, maxTokens, temperature, jsonSchema, signal, onText } = request;
  if (signal?.aborted) return { text: '', ending: 'cancelled' };

  const connection = new AbortController();
  let ending: Ending | undefined;
  const end = (how: Ending) => {
    ending ??= how;
    connection.abort();
  };
  const cancel = () => end('cancelled');
  signal?.addEventListener('abort', cancel);
  // The client's own timeout ends when the headers arrive, so it misses a stream that stalls.
  let silence = setTimeout(end, FIRST_WORD_PATIENCE * settings.timeoutMs, 'silent');
  const deadline = setTimeout(end, settings.deadlineMs, 'overdue');

  let text = '';
  let room = MAX_REPLY_BYTES;
  let eventBytes = 0;
  let status: number | undefined;

  function take({ content, reasoning, reasoning_content }: z.output<typeof delta>) {
    if (room === MAX_REPLY_BYTES && (content || reasoning || reasoning_content)) {
      clearTimeout(silence);
      silence = setTimeout(end, settings.timeoutMs, 'silent');
    }
    room -= Buffer.byteLength(reasoning || reasoning_content);
    const size = Buffer.byteLength(content);
    const piece = size > room ? firstBytes(content, room) : content;
    room -= size;
    if (piece) {
      text += piece;
      onText?.(piece);
    }
    if (room < 0) end('too long');
  }

  try {
    const client = openClient(settings, (count) => {
      silence.refresh();
      eventBytes += count;
      if (eventBytes > MAX_EVENT_BYTES) end('too long');
    });
    const stream = await client.chat.completions.create(
      {
        model: settings.model,
        messages,
        max_tokens: maxTokens + settings.reasoningTokens,
        temperature,
        stream: true,
        ...(jsonSchema && { response_format: { type: 'json_schema', json_schema: jsonSchema } }),
      },
      { signal: connection.signal },
    );
    for await (const event of stream) {
      eventBytes = 0;
      const choice = event.choices?.[0];
      if (choice?.delta && !ending) take(delta.parse(choice.delta));
      if (choice?.finish_reason) end(choice.finish_reason === 'stop' ? 'complete' : 'cut off');
      if (ending) break;
    }
  } catch (error) {
    if (error instanceof OpenAI.APIError && typeof error.status === 'number') status = error.status;
  } finally {
    clearTimeout(silence);
    clearTimeout(deadline);
    signal?.removeEventListener('abort', cancel);
    connection.abort();
  }
  return { text, ending: ending ?? 'failed', ...(status && { status }) };
}

/** The operator's own model, behind the OpenAI chat protocol. */
export function connectModel(settings: ModelSettings): Model {
  // Given no address, the client would turn to a hosted service.
  if (!settings.baseUrl) throw new Error('The model needs an address: set AI_BASE_URL');
  return inTurns({ ask: (request) => ask(settings, request) }, settings);
}
