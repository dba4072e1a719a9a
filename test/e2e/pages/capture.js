import { pressButton, selectRadio } from './controls.js';

/** Opens the camera from the teacher's Home. */
export async function openCamera(page) {
  await pressButton(page, 'Report ongoing class');
}

/** Presses the shutter and waits until the preview has its stamped photo. */
export async function pressShutter(page) {
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: 'Retake', disabled: false }).waitFor();
}

/** On the open camera, takes a photo and continues to the report's form. */
export async function takePhoto(page) {
  await pressShutter(page);
  await pressButton(page, 'Continue');
}

/** Fills in Class details and presses Submit. `grade` and `subject` are the options' labels. */
export async function submitClassDetails(
  page,
  { topic = 'Fractions', grade = 'Class 8', subject = 'Mathematics' } = {},
) {
  await page.getByRole('combobox', { name: 'Class' }).selectOption({ label: grade });
  await page.getByRole('combobox', { name: 'Subject' }).selectOption({ label: subject });
  await page.getByRole('textbox', { name: 'Topic' }).fill(topic);
  await selectRadio(page, 'Slides');
  await pressButton(page, 'Submit');
}

/** From the teacher's Home, photographs and submits a class. It ends on pressing Submit. */
export async function reportClass(page, details) {
  await openCamera(page);
  await takePhoto(page);
  await submitClassDetails(page, details);
}

/** Makes the shutter return the JPEG `bytes`. Returns the function that restores the camera. */
export async function replaceCameraPicture(page, bytes) {
  const original = await page.evaluateHandle(
    (uri) => {
      const { camera } = globalThis.devServices;
      const { takePicture } = camera;
      // Chromium logs a warning if its camera is closed before the first frame.
      camera.takePicture = (preview) => takePicture(preview).then(() => uri);
      return { camera, takePicture };
    },
    `data:image/jpeg;base64,${bytes.toString('base64')}`,
  );

  return () =>
    original.evaluate(({ camera, takePicture }) => {
      camera.takePicture = takePicture;
    });
}
