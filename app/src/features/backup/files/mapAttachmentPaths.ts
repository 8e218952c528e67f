import type { Answer, FormResponse } from '@form-kiosk/domain';

/** Returns copies of `responses` with each attachment path replaced. `mapPath` runs sequentially. */
export async function mapAttachmentPaths(
  responses: FormResponse[],
  mapPath: (attachmentPath: string) => Promise<string | null>,
): Promise<FormResponse[]> {
  const mappedResponses: FormResponse[] = [];
  for (const response of responses) {
    const answers: Answer[] = [];
    for (const answer of response.answers) {
      const path = answer.attachmentPath;
      answers.push(path === null ? answer : { ...answer, attachmentPath: await mapPath(path) });
    }
    mappedResponses.push({ ...response, answers });
  }
  return mappedResponses;
}
