import { useState } from "react";
import { ExchangeRow } from "../../../components/exchanges/ExchangeRow";
import { YearChart } from "../../../components/exchanges/YearChart";
import {
    Button,
    ChoicePills,
    EmptyState,
    InnerHeader,
    List,
    Notice,
    Screen,
    Text,
} from "../../../components/kit";
import { useDownload } from "../../../hooks/useDownload";
import { listPropsOf, usePagedList } from "../../../hooks/usePagedList";
import { useServerData } from "../../../hooks/useServerData";
import { useWhyNotNow } from "../../../hooks/useWhyNotWrite";
import { formatNumber } from "../../../utils/format";

const PATH = "/members/me/exchanges";

const renderRow = ({ item }) => <ExchangeRow exchange={item} />;

function ExportButton({ year }) {
    const download = useDownload();
    const disabledReason = useWhyNotNow("export");
    const file = {
        path: `${PATH}.csv?year=${year}`,
        name: `goodturn-exchanges-${year}.csv`,
        type: "text/csv",
    };
    return (
        <>
            <Notice tone="red" message={download.error?.message} />
            <Button
                icon="download-outline"
                label={`Export ${formatNumber(year)} as CSV`}
                isBusy={download.isBusy}
                disabledReason={disabledReason}
                onPress={() => download.run(file)}
            />
        </>
    );
}

export default function MyExchanges() {
    const books = useServerData(`${PATH}/summary`);
    const [chosenYear, setChosenYear] = useState(null);
    const years = books.data?.years ?? [];
    const summary = years.find(({ year }) => year === chosenYear) ?? years[0];
    const list = usePagedList(summary ? `${PATH}?year=${summary.year}` : null);

    return (
        <Screen footer={summary && <ExportButton year={summary.year} />}>
            <InnerHeader label="For your books" title="My exchanges" fallback="/activity" />
            <List
                {...listPropsOf(list)}
                renderItem={renderRow}
                isLoading={books.isLoading || list.isLoading}
                error={books.error ?? list.error}
                onRefresh={() => Promise.all([books.refresh(), list.refresh()])}

                header={
                    summary && (
                        <>
                            {years.length > 1 && (
                                <ChoicePills
                                    label="Year"
                                    options={years.map(({ year }) => ({
                                        value: year,
                                        label: formatNumber(year),
                                    }))}
                                    value={summary.year}
                                    onChange={setChosenYear}
                                />
                            )}
                            <YearChart summary={summary} />
                            <Text variant="small" tone="muted">
                                Swaps can be taxable. To agree a value for one, open its chat.
                            </Text>
                        </>
                    )
                }
                empty={
                    <EmptyState
                        icon="receipt-outline"
                        tone="green"
                        message="No completed exchanges yet."
                        detail="Once you have both marked one completed, it is kept here for your books."
                    />
                }
            />
        </Screen>
    );
}
