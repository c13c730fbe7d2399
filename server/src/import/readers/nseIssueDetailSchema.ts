import { z } from 'zod';

import { isUnknownValue, normalizeCellText } from '../cells/textCells';

/** NSE wraps some values in literal quotes, and writes an unknown one as null, "" or "-". */
const text = z
  .union([z.string(), z.number()])
  .nullable()
  .transform((value) => {
    const cellText = normalizeCellText(String(value ?? '').replace(/^"|"$/g, ''));
    return isUnknownValue(cellText) ? undefined : cellText;
  })
  .optional();

/** The parts of NSE's issue detail that are read. `bidDetails` is not: it omits bids on BSE. */
export const nseIssueDetailSchema = z.object({
  companyName: text,
  metaInfo: z
    .object({
      symbol: text,
      companyName: text,
      industry: text,
      listingDate: text,
      activeSeries: z.array(z.string()).nullish(),
    })
    .nullish(),
  issueInfo: z
    .object({
      symbol: text,
      heading: text,
      dataList: z.array(z.object({ title: text, value: text })).nullish(),
    })
    .nullish(),
  activeCat: z
    .object({
      updateTime: text,
      dataList: z
        .array(z.object({ category: text, noOfShareOffered: text, noOfTotalMeant: text }))
        .nullish(),
    })
    .nullish(),
});

export type NseIssueDetail = z.output<typeof nseIssueDetailSchema>;
