import type { ReactNode } from 'react';

/** A section is a whole `Screen`; these are the parts of its header that all sections share. */
export interface SectionProps {
  sectionSwitch: ReactNode;
  actions: ReactNode;
}
