import { closeReport, listReports, type Report } from "@festival/shared/contract/moderation";
import { Image } from "expo-image";
import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet, View } from "react-native";
import { usePagedRead } from "../../api/use-read";
import { useWrite } from "../../api/use-write";
import { usePhoto } from "../../offline/photos/use-photo";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { confirm } from "../../ui/confirm";
import { EmptyState } from "../../ui/EmptyState";
import { goBack } from "../../ui/go-back";
import { Header } from "../../ui/Header";
import { radius, space } from "../../ui/metrics";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { Span, Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { Age, BYLINE_AVATAR_SIZE, Byline } from "../people/Byline";
import { PersonAvatar } from "../people/PersonAvatar";
import { REASON_LABELS } from "../people/report-reasons";

export function ReportsScreen() {
  const read = usePagedRead(listReports, {}, { keep: "never", staleTime: 0 });
  return (
    <Screen header={<Header back title="Reports" />}>
      <PagedList
        read={read}
        row={(report) => <ReportCard report={report} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="No open reports"
            message="People, posts and replies that someone reports are listed here."
            action={{ label: "Go back", onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: Report }) {
  const { id, subject, person, reporter, text, details, photoUrls } = report;
  const { colors } = useTheme();
  const close = useWrite(closeReport, { refreshes: [listReports] });
  const removable =
    subject === "person" ? photoUrls.length > 0 && "photo" : text !== null && subject;

  async function remove() {
    const question = { title: `Remove this ${removable}?`, message: "This can't be undone." };
    if (await confirm({ ...question, confirmLabel: "Remove", destructive: true })) {
      close.mutate({ params: { id }, body: { outcome: "removed" } });
    }
  }

  return (
    <Card testID="report" style={styles.card}>
      <Byline
        face={<PersonAvatar person={person} size={BYLINE_AVATAR_SIZE} />}
        caption={
          <>
            {REASON_LABELS[report.reason]} · <Age of={report.createdAt} />
          </>
        }
        onPress={() => router.push(`/person/${person.id}`)}
      >
        {subject !== "person" && `A ${subject} by `}
        <Span bold>{person.displayName}</Span> @{person.handle}
      </Byline>
      {subject !== "person" && (
        <Text selectable style={[styles.quote, { backgroundColor: colors.raised }]}>
          {text ?? `This ${subject} has been deleted.`}
        </Text>
      )}
      {photoUrls.map((url) => (
        <ReportedPhoto key={url} url={url} />
      ))}
      <Text variant="caption" tone="quiet">
        Reported by @{reporter.handle}
        {details && `: “${details}”`}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Dismiss"
          disabled={close.isPending}
          style={styles.action}
          onPress={() => close.mutate({ params: { id }, body: { outcome: "dismissed" } })}
        />
        {removable && (
          <Button
            variant="danger"
            label={`Remove ${removable}`}
            disabled={close.isPending}
            style={styles.action}
            onPress={remove}
          />
        )}
      </View>
    </Card>
  );
}

function ReportedPhoto({ url }: { url: string }) {
  const uri = usePhoto(url, "thumbnail");
  return (
    <Image
      source={uri ? { uri } : null}
      accessibilityLabel="Reported photo"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginHorizontal: space.lg, marginBottom: space.md },
  quote: { padding: space.md, borderRadius: radius.control },
  photo: { height: 180 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1 },
});
