/** Creates a draft without the camera, and submits it if it has `submittedFields`. */
export function addOutboxItem(page, { photoBytes, ...item }) {
  return page.evaluate(
    async ({ submittedFields, fields, ...draft }) => {
      const { outbox, session } = globalThis.devServices;
      const userOutbox = outbox.getUserOutbox(session.getState().user.id);
      const { id } = await userOutbox.createDraft(draft);
      await userOutbox.updateDraft(id, fields);
      if (submittedFields) await userOutbox.submitDraft(id, submittedFields);
    },
    { ...item, photoUri: `data:image/jpeg;base64,${photoBytes.toString('base64')}` },
  );
}
