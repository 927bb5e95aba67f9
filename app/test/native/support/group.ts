/** "Dawn Runners", on its sixth day, with one habit. */
export async function createGroup(admin, fields = {}) {
  const form = { name: 'Dawn Runners', startDate: '2027-01-01', policy: 'open', habits: [{ name: 'Run', points: 10 }] };
  return (await admin.api.post('/groups', { ...form, ...fields })).data;
}

export async function openFeed(app) {
  await app.press(/^Groups/, 'tab');
  await app.press(/^Dawn Runners/);
}
