import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStylesHook,
  Field,
  Icon,
  IconButton,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import { usePhotoSource } from '../../elements/usePhotoSource';
import { MAX_EVIDENCE_COUNT } from './claimLimits';
import type { Evidence } from './useEvidence';

interface EvidenceFieldProps {
  evidence: Evidence;
  hint: string;
}

export function EvidenceField({
  evidence: { fileNames, addPhotos, removePhoto },
  hint,
}: EvidenceFieldProps): ReactElement {
  const styles = useStyles();
  const { photoStorage } = useServices();
  const remainingCount = MAX_EVIDENCE_COUNT - fileNames.length;
  const photoSource = usePhotoSource({
    maxCount: remainingCount,
    onPhotosSaved: addPhotos,
  });

  return (
    <Field
      label="Photos"
      note={`${fileNames.length} of ${MAX_EVIDENCE_COUNT}`}
      hint={hint}
    >
      <Row gap="sm" isWrapping>
        {fileNames.map((fileName, index) => (
          <View key={fileName}>
            <Image
              source={photoStorage.getPhotoUri(fileName)}
              accessibilityLabel={`Photo ${index + 1}`}
              style={styles.tile}
            />
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                variant="scrim"
                accessibilityLabel={`Remove photo ${index + 1}`}
                onPress={() => removePhoto(fileName)}
              />
            </View>
          </View>
        ))}
        {remainingCount > 0 && (
          <Touchable
            onPress={photoSource.open}
            style={[styles.tile, styles.addTile]}
          >
            <Icon icon={Camera} size={24} color="link" />
            <Text
              variant="caption"
              weight="semibold"
              color="link"
              align="center"
            >
              Add photos
            </Text>
          </Touchable>
        )}
      </Row>
      {photoSource.sheet}
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { width: 112, height: 112, borderRadius: RADIUS.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  removeButton: { position: 'absolute', top: 2, right: 2 },
}));
