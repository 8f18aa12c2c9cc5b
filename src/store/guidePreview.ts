import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { previewGuide } from '../api/guides';
import type { Schemas } from '../api/types';

type GuideInputs = Schemas['GuideInputs'];

/** `activityFactor` is the input that `steps` were calculated with. */
type GuidePreview = Schemas['GuidePreview'] & { activityFactor: GuideInputs['activity'] };

/** Needs the server. When `inputs` change, the previous result stays until the next arrives. */
export function useGuidePreview(inputs: GuideInputs | null): UseQueryResult<GuidePreview> {
  return useQuery({
    queryKey: ['guidePreview', inputs],
    queryFn: inputs
      ? async () => ({ ...(await previewGuide(inputs)), activityFactor: inputs.activity })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
