import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/form/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Spinner } from '../../components/Spinner';
import type { FeedbackAttachment } from '../../hooks/account/useFeedbackAttachment';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

export function AttachmentField({
  attachment,
}: {
  attachment: FeedbackAttachment;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  if (attachment.image) {
    return (
      <Card style={styles.card}>
        <Image
          aria-hidden
          source={{ uri: attachment.image.uri }}
          style={styles.thumbnail}
        />
        <AppText weight="medium" style={styles.label}>
          {t('account.feedback.pictureAttached')}
        </AppText>
        <IconButton
          icon="xmark"
          label={t('account.feedback.removePicture')}
          onPress={attachment.removeImage}
        />
      </Card>
    );
  }
  return (
    <View style={styles.picker}>
      <RowGroup>
        <LinkRow
          icon="image"
          title={t('account.feedback.addPicture')}
          subtitle={t('account.feedback.addPictureHint')}
          onPress={attachment.pickImage}>
          {attachment.isPicking && <Spinner />}
        </LinkRow>
      </RowGroup>
      {attachment.hasPickFailed && (
        <FieldMessage message={t('account.feedback.pictureFailed')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
