import * as z from 'zod';

export const screenshotMessageSchema = z.object({
  side: z.enum(['left', 'right']),
  text: z.string(),
  /** `HH:mm`, where the picture shows it. */
  time: z.string().nullable(),
});
export type ScreenshotMessage = z.infer<typeof screenshotMessageSchema>;

export const screenshotReadingSchema = z
  .object({ messages: z.array(screenshotMessageSchema) })
  .meta({ id: 'ScreenshotReading' });
export type ScreenshotReading = z.infer<typeof screenshotReadingSchema>;
