import { siteDetailsSchema, type Coordinates, type MapBounds, type SiteDetails } from '@kezek/domain';
import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '../../../../common/forms/useSchemaForm';
import { calculateSiteBounds, DEFAULT_MAP_BOUNDS } from '../map/siteBounds';

/** A new site has no `center` until it is placed. */
export type InitialSiteDetails = Omit<SiteDetails, 'center'> & { center?: Coordinates };

export interface SiteFormOptions {
  initialDetails: InitialSiteDetails;
  /** What the map shows until the site is placed. */
  initialBounds?: MapBounds;
  /** A template written from this form, which is assigned to the site. */
  createdTemplateId?: string;
}

interface SiteFormState {
  form: UseFormReturn<SiteDetails>;
  center: Coordinates | undefined;
  radiusM: number;
  bounds: MapBounds;
  setCenter: (center: Coordinates) => void;
  showCircle: (center: Coordinates, radiusM: number) => void;
}

/** The site editor's values and camera. */
export function useSiteForm({ initialDetails, initialBounds, createdTemplateId }: SiteFormOptions): SiteFormState {
  const form = useSchemaForm(siteDetailsSchema, initialDetails);
  const { control, getValues, setValue } = form;
  const [center, radiusM] = useWatch({ control, name: ['center', 'radiusM'] });
  const [bounds, setBounds] = useState(() =>
    initialDetails.center ? calculateSiteBounds({ ...center, radiusM }) : (initialBounds ?? DEFAULT_MAP_BOUNDS),
  );

  useEffect(() => {
    if (!createdTemplateId) return;
    setValue('templateIds', [...(getValues('templateIds') ?? []), createdTemplateId], { shouldDirty: true });
  }, [createdTemplateId, getValues, setValue]);

  return {
    form,
    center,
    radiusM,
    bounds,
    setCenter: ({ lat, lng }) => setValue('center', { lat, lng }, { shouldDirty: true }),
    showCircle: (point, circleRadiusM) => setBounds(calculateSiteBounds({ ...point, radiusM: circleRadiusM })),
  };
}
