import { HOUR_MS, type VisitPass } from '@kezek/domain';
import { buildVisitPass } from '../fixtures/buildVisitPass';
import { addSamplePhoto } from '../fixtures/photos/addSamplePhoto';
import type { SeedContext } from './SeedContext';
import { seedConversation } from './seedConversation';

export const SEEDED_PASS_CODES = {
  valid: 'A4TR82WN',
  notYetValid: 'F3HP57ZD',
  expired: 'K7M294QX',
  pending: 'P6GE35VB',
  pendingTomorrow: 'T9SU46JC',
  refused: 'R2XN78MK',
  inside: 'N5DW63YH',
  expiredInside: 'E8BC29GS',
};

function buildPasses({ staff, nowMs, getPastInstant }: SeedContext, photoId: string): VisitPass[] {
  function getValidity(fromHourOffset: number, toHourOffset: number): Pick<VisitPass, 'validFrom' | 'validTo'> {
    const hourStartMs = nowMs - (nowMs % HOUR_MS);
    return { validFrom: hourStartMs + fromHourOffset * HOUR_MS, validTo: hourStartMs + toHourOffset * HOUR_MS };
  }

  const passes: Partial<VisitPass>[] = [
    {
      code: SEEDED_PASS_CODES.valid,
      visitorName: 'Alibek Nurtazin',
      visitorPhone: '+77015550142',
      purpose: 'Flowers for the banquet',
      hostName: staff.manager.name,
      photoId,
      decidedByName: staff.security.name,
      ...getValidity(0, 4),
    },
    {
      code: SEEDED_PASS_CODES.notYetValid,
      visitorName: 'Zhang Min',
      purpose: 'Business meeting',
      hostName: 'Room 305',
      ...getValidity(2, 5),
    },
    {
      code: SEEDED_PASS_CODES.expired,
      entries: [{ in: getPastInstant(420), out: getPastInstant(332) }],
      ...getValidity(-8, -1),
    },
    {
      code: SEEDED_PASS_CODES.pending,
      visitorName: 'Nurlan Abenov',
      visitorPhone: '+77055550178',
      purpose: 'Visiting a hotel guest',
      hostName: 'Room 204',
      status: 'pending',
      ...getValidity(0, 5),
    },
    {
      code: SEEDED_PASS_CODES.pendingTomorrow,
      visitorName: 'Kamila Yusupova',
      purpose: 'Job interview',
      hostName: staff.manager.name,
      status: 'pending',
      ...getValidity(26, 28),
    },
    {
      code: SEEDED_PASS_CODES.refused,
      visitorName: 'Viktor Pak',
      purpose: 'Sales visit',
      status: 'refused',
      decidedByName: staff.security.name,
      refusalReason: 'The host did not confirm',
      ...getValidity(-2, 3),
    },
    {
      code: SEEDED_PASS_CODES.inside,
      visitorName: 'Serik Dauletov',
      purpose: 'Lift inspection',
      hostName: staff.inspector.name,
      entries: [{ in: getPastInstant(48), out: null }],
      ...getValidity(-1, 4),
    },
    {
      code: SEEDED_PASS_CODES.expiredInside,
      visitorName: 'Aidos Mukanov',
      visitorPhone: '+77775550119',
      purpose: 'Sound system set-up',
      entries: [{ in: getPastInstant(165), out: null }],
      ...getValidity(-3, 0),
    },
  ];
  return passes.map((pass) => buildVisitPass(pass));
}

export async function seedPasses(context: SeedContext): Promise<void> {
  const { business, staff } = context;
  const photoId = await addSamplePhoto(business, 'portrait', { reader: { permission: 'passes.check' } });

  await business.setDocuments('visitPasses', buildPasses(context, photoId));
  await seedConversation(context, { threadType: 'visit', threadId: `pass-${SEEDED_PASS_CODES.expired}` }, [
    { text: 'Where can I park the van?', minutesAgo: 430 },
    { text: 'In the yard, by the service gate', minutesAgo: 428, author: staff.security },
    { text: 'I left my toolbox inside', minutesAgo: 12 },
  ]);
}
