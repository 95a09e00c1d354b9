import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { singleSpaced, type Language } from '@couple-verdict/contract';
import Tesseract from 'tesseract.js';
import { MARGIN, printOf, type Ink } from './ink';
import type { Box } from './picture';
import type { Span } from './regions';

export interface Reading {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export interface LineReading extends Reading {
  /** With their places in the ink. */
  words: (Reading & Span)[];
}

/** Reads one line. */
export type Recognise = (ink: Ink, line: Box, language: Language) => Promise<LineReading>;

const packages = createRequire(import.meta.url);

async function startEngine(code: 'eng' | 'kor'): Promise<Tesseract.Worker> {
  const folder = dirname(packages.resolve(`@tesseract.js-data/${code}`));
  const engine = await Tesseract.createWorker(code, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(folder, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
    // Or Korean gets a space after every syllable.
    preserve_interword_spaces: '1',
    tessedit_do_invert: '0',
  });
  return engine;
}

/** An engine for each language: given both, one writes Latin letters for many Korean words. */
export async function startRecognition(): Promise<Recognise> {
  const [en, ko] = await Promise.all([startEngine('eng'), startEngine('kor')]);
  return async (ink, line, language) => {
    const engine = { en, ko }[language];
    const { data } = await engine.recognize(printOf(ink, line), {}, { blocks: true });
    const words = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .flatMap(({ words }) => words)
      .map(({ text, confidence, bbox }) => ({
        text,
        confidence,
        left: line.left + bbox.x0 - MARGIN,
        right: line.left + bbox.x1 - MARGIN,
      }));
    return { text: singleSpaced(data.text).trim(), confidence: data.confidence, words };
  };
}
