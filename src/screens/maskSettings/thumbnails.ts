import type { ImageSourcePropType } from 'react-native';
import charcoal from '../../assets/thumbnails/charcoal.jpg';
import chestnut from '../../assets/thumbnails/chestnut.jpg';
import cropped from '../../assets/thumbnails/cropped.jpg';
import dawn from '../../assets/thumbnails/dawn.jpg';
import jet from '../../assets/thumbnails/jet.jpg';
import park from '../../assets/thumbnails/park.jpg';
import pewter from '../../assets/thumbnails/pewter.jpg';
import silver from '../../assets/thumbnails/silver.jpg';
import sunrise from '../../assets/thumbnails/sunrise.jpg';
import venice from '../../assets/thumbnails/venice.jpg';
import type { AVATARS, BACKGROUNDS } from '../../config/avatars';

type AssetId = (typeof AVATARS | typeof BACKGROUNDS)[number]['id'];

export const THUMBNAILS: Record<AssetId, ImageSourcePropType | undefined> = {
  charcoal,
  chestnut,
  cropped,
  jet,
  pewter,
  silver,
  plain: undefined,
  dawn,
  park,
  sunrise,
  venice,
};
