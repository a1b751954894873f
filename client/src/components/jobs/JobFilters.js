// Narrows the contractor's list by words, site, firm, block and lateness.

import { t } from "handover-rules/language";
import { Pill, Row, SearchField, Select } from "../shared";

export const NO_FILTERS = { search: "", site: null, block: null, firmId: null, overdue: false };

export default function JobFilters({ filters, onChange, sites, blocks, firms, offerOverdue }) {
  const change = (changed) => onChange({ ...filters, ...changed });
  return (
    <>
      <SearchField
        label={t("Search unit, room or case")}
        value={filters.search}
        onChangeText={(search) => change({ search })}
      />
      <Row wrap>
        {sites.length > 1 || filters.site ? (
          <Select
            pill
            label={t("Site")}
            clearLabel={t("All sites")}
            value={filters.site}
            options={sites.map((site) => ({ value: site, label: site }))}
            onChange={(site) => change({ site, block: null })}
          />
        ) : null}
        {firms.length > 0 || filters.firmId ? (
          <Select
            pill
            label={t("Firm")}
            clearLabel={t("Your own firm")}
            value={filters.firmId}
            options={firms.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={(firmId) => change({ firmId })}
          />
        ) : null}
        <Select
          pill
          label={t("Block")}
          clearLabel={t("All blocks")}
          value={filters.block}
          options={[...new Set([...blocks, filters.block].filter(Boolean))].map((block) => ({
            value: block,
            label: `Blk ${block}`,
          }))}
          onChange={(block) => change({ block })}
        />
        {offerOverdue && (
          <Pill
            label={t("Overdue")}
            selected={filters.overdue}
            onPress={() => change({ overdue: !filters.overdue })}
          />
        )}
      </Row>
    </>
  );
}
