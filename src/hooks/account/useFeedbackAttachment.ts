import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import {
  type FeedbackImage,
  pickFeedbackImage,
} from '../../workflows/account/feedback';

export interface FeedbackAttachment {
  image: FeedbackImage | null;
  isPicking: boolean;
  hasPickFailed: boolean;
  pickImage(): Promise<void>;
  removeImage(): void;
}

/** Owns the image's file: it is deleted on removal or unmount. */
export function useFeedbackAttachment(): FeedbackAttachment {
  const services = useServices();
  const [image, setImage] = useState<FeedbackImage | null>(null);
  const pickMutation = useMutation({
    mutationFn: () => pickFeedbackImage(services),
  });

  useEffect(
    () => () => {
      if (image) {
        services.files
          .deletePath(image.filePath)
          .catch(services.crashReporter.reportError);
      }
    },
    [services, image],
  );

  return {
    image,
    isPicking: pickMutation.isPending,
    hasPickFailed: pickMutation.isError,
    async pickImage() {
      // `hasPickFailed` reports a rejection.
      setImage(await pickMutation.mutateAsync().catch(() => null));
    },
    removeImage: () => setImage(null),
  };
}
