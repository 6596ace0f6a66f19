/** Conversation in real layout: what is in view, what stays put, and what is drawn. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demo, newOwner } from './support/suite';

async function openConversation(voiceCount, viewport = { width: 360, height: 640 }) {
  const phone = await newOwner({ viewport });
  const serial = await phone.addRobot('Sunny', { voiceCount });
  await phone.tap('tile-conversation');
  await phone.sees('voice-nova', 'Nova');
  return { phone, serial };
}

for (const voiceCount of [5, 1000]) {
  test(`with ${voiceCount} voices, the three settings are in view at 360×640 and stay put`, async () => {
    const { phone } = await openConversation(voiceCount);
    for (const id of ['language-en-US', 'hear-nova', 'talkativeness', 'hear-talkativeness']) {
      await phone.seesInView(id);
    }
    const before = await phone.get('talkativeness').boundingBox();
    await phone.tap('language-more');
    await phone.get('language-search').fill('zh-CN');
    await phone.tap('language-zh-CN');
    await phone.seesInView('saved-language');
    await phone.seesInView('forced-voice');
    assert.deepEqual(await phone.get('talkativeness').boundingBox(), before);
  });
}

test('a sheet draws only the rows near the view, and works in the room above a keyboard', async () => {
  const { phone, serial } = await openConversation(1000);
  await phone.tap('voice-more');
  const list = phone.get('voice-list');
  await list.hover();
  await phone.page.mouse.wheel(0, 1500);
  await phone.page.waitForTimeout(300);
  assert.ok((await list.getByRole('radio').count()) < 60);

  await phone.page.setViewportSize({ width: 360, height: 340 });
  await phone.get('voice-search').pressSequentially('atl');
  await phone.seesInView('voice-search');
  await phone.seesInView('voice-atlas');
  await phone.tap('voice-atlas');
  await phone.sees('saved-voice');
  assert.equal((await demo.robot(serial)).settings.voiceId, 'atlas');
});
