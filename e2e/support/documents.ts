import {expect, type Page} from '@playwright/test';
import type {Member} from './accounts';
import {pressButton} from './interactions';

export const CLOSING_CHECKLIST = `# Closing the kitchen

Switch off the grill and the hoods before you start cleaning.
Let the oil cool before you drain and filter both fryers.
Always label leftover sauces with the date and your initials.
The walk-in must read 41 degrees or lower when you sign the log.
Never store raw chicken above food that is ready to eat.
Soak the slicer blade in sanitizer for 2 minutes.
Throw away cut fruit after 4 hours at room temperature.
Mop the kitchen floor before you take out the trash.
Always wear cut gloves when you clean the mandoline.
Two people must count the cash drawer together.
Never leave the back door open after dark.
The last person out sets the alarm within 60 seconds.
`;

async function waitForJob(admin: Member, documentId: string) {
  await expect(async () => {
    const {items} = await admin.api.get('/teams/{teamId}/documents', {
      path: admin.path,
    });
    const document = items.find(({id}) => id === documentId);
    expect(document?.status).not.toBe('processing');
    expect(document?.isGenerating).toBe(false);
  }).toPass({intervals: [200]});
}

/** Uploads a text file as the admin of a Pro team and returns its id once it is processed. */
export async function uploadDocument(
  admin: Member,
  fileName = 'Closing checklist.txt',
  text = CLOSING_CHECKLIST,
) {
  const form = new FormData();
  form.append('file', new File([text], fileName));
  const {id} = await admin.api.upload('/teams/{teamId}/documents', {
    path: admin.path,
    form,
  });
  await waitForJob(admin, id);
  return id;
}

export async function generateDrafts(admin: Member, documentId: string) {
  await admin.api.post('/teams/{teamId}/documents/{documentId}/generate', {
    path: {...admin.path, documentId},
  });
  await waitForJob(admin, documentId);
}

/** Presses the button that opens the file picker and picks a file. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
