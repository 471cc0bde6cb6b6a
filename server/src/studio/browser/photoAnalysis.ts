import type { PublicAnalysis } from '../../types/api.generated';
import { findCheckedInput, getElement, showFormError } from './dom';
import { deletePhoto, downscalePhoto, uploadPhoto, waitForAnalysis } from './photoUpload';
import { getErrorMessage, RequestError } from './requests';

type Stage = 'prompt' | 'progress' | 'result';

function showStage(stage: Stage) {
  for (const name of ['prompt', 'progress', 'result']) {
    getElement(`#photo-${name}`).hidden = name !== stage;
  }
  getElement('#photo-status').textContent = stage === 'progress' ? 'Analysing your eyes…' : '';
}

function createRecommendationCard(recommendation: PublicAnalysis['recommendations'][number]) {
  const { styleId, name, reason, imageUrl } = recommendation;
  const template = getElement<HTMLTemplateElement>('#recommendation-template');
  const card = document.importNode(template.content, true);
  const input = getElement<HTMLInputElement>('input', card);
  input.value = styleId;
  Object.assign(input.dataset, { name, imageUrl });
  getElement<HTMLImageElement>('img', card).src = imageUrl;
  getElement('strong', card).textContent = name;
  getElement('.small', card).textContent = reason;
  return card;
}

function showResult({ eyeShape, features, recommendations }: PublicAnalysis) {
  const hadFocus = document.activeElement === getElement('#photo-status');
  const title = getElement('#eye-shape');
  title.textContent = `${eyeShape} eyes`.replace(/^./, (letter) => letter.toUpperCase());
  getElement('#eye-features').replaceChildren(
    ...features.map((textContent) => Object.assign(document.createElement('li'), { textContent })),
  );
  getElement('#recommendations').replaceChildren(...recommendations.map(createRecommendationCard));
  showStage('result');
  if (hadFocus) title.focus();
}

function clearResult() {
  getElement('#eye-shape').textContent = '';
  getElement('#recommendations').replaceChildren();
  if (!findCheckedInput('styleId')) getElement<HTMLInputElement>('#no-style').checked = true;
  showStage('prompt');
}

/** Drives templates/pages/partials/photo.eta. No photo is sent before the visitor consents. */
export function createPhotoAnalysis(apiUrl: string) {
  const consentInput = getElement<HTMLInputElement>('#photo-consent');
  const fileInput = getElement<HTMLInputElement>('#photo-file');
  const photoButton = getElement('#photo-button');
  const errorText = getElement('#photo-error');
  let token: string | undefined;
  let upload: Promise<PublicAnalysis> | undefined;

  async function sendPhoto(file: File): Promise<PublicAnalysis> {
    const photo = await downscalePhoto(file);
    getElement<HTMLImageElement>('#photo-preview').src = URL.createObjectURL(photo);
    const uploaded = await uploadPhoto(apiUrl, photo);
    token = uploaded.token;
    return uploaded;
  }

  function showFailure(error: unknown) {
    const hadFocus = document.activeElement === getElement('#photo-status');
    const message = `${getErrorMessage(error)} You can also book without a photo.`;
    showStage('prompt');
    errorText.textContent = message;
    if (getElement('#consultation-fields').hidden) showFormError(message);
    if (hadFocus) photoButton.focus();
  }

  async function analyzePhoto(file: File) {
    showStage('progress');
    getElement('#photo-status').focus();
    try {
      upload = sendPhoto(file);
      const uploaded = await upload.finally(() => (upload = undefined));
      const analysis =
        uploaded.status === 'pending' ? await waitForAnalysis(uploaded.token) : uploaded;
      if (analysis.error) throw new RequestError(analysis.error);
      showResult(analysis);
    } catch (error) {
      token = undefined;
      showFailure(error);
    }
  }

  /** Waits for a running upload, but not for its analysis. Rejects if that upload fails. */
  async function waitForToken(): Promise<string | undefined> {
    if (!upload) return token;
    const button = getElement('#submit-button');
    const label = button.textContent;
    button.textContent = 'Sending photo…';
    try {
      return (await upload).token;
    } catch {
      throw new RequestError("Your photo wasn't sent. Add it again, or book without it.");
    } finally {
      button.textContent = label;
    }
  }

  async function removePhoto() {
    try {
      if (token) await deletePhoto(token);
      token = undefined;
      clearResult();
      photoButton.focus();
    } catch (error) {
      showFormError(getErrorMessage(error));
    }
  }

  photoButton.addEventListener('click', () => {
    errorText.textContent = consentInput.checked
      ? ''
      : 'Tick the box first, so we can use your photo.';
    if (consentInput.checked) fileInput.click();
    else consentInput.focus();
  });
  consentInput.addEventListener('change', () => {
    errorText.textContent = '';
  });
  fileInput.addEventListener('change', async () => {
    const file = fileInput.files?.[0];
    // Resetting the input lets the same file be chosen again.
    fileInput.value = '';
    if (file && consentInput.checked) await analyzePhoto(file);
  });
  getElement('#photo-remove').addEventListener('click', removePhoto);

  return { waitForToken };
}
