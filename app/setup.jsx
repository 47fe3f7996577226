import { DEFAULT_RADIUS_KM } from "@goodturn/rules/members";
import { View } from "react-native";
import { PageLinks } from "../components/account/PageLinks";
import { Button, FormBody, Heading, Notice, Screen, ScrollBody, Text } from "../components/kit";
import { BusinessFields } from "../components/profile/BusinessFields";
import { NeighbourhoodFields } from "../components/profile/NeighbourhoodFields";
import { SaveProfileButton } from "../components/profile/SaveProfileButton";
import { useDeleteAccount, useSignOut } from "../hooks/useLeaving";
import { useProfileForm } from "../hooks/useProfileForm";

const BLANK = {
    displayName: "",
    businessName: "",
    category: null,
    servicesOffered: "",
    photoUrl: null,
    location: {},
    radiusKm: DEFAULT_RADIUS_KM,
    acceptsRules: true,
};

export default function ProfileSetup() {
    const form = useProfileForm({ name: "profile", startValues: BLANK });
    const signOut = useSignOut();
    const deletion = useDeleteAccount();

    const footer = (
        <>
            <SaveProfileButton form={form} />
            <Text variant="caption" tone="muted" className="text-center">
                By saving, you accept the community rules.
            </Text>
        </>
    );

    return (
        <Screen footer={footer}>
            <ScrollBody>
                <Heading label="Nearly there" title="Profile setup" className="mt-2" />
                <Text tone="muted">Tell your neighbours who you are. You can change all of this later.</Text>
                <FormBody form={form}>
                    <BusinessFields control={form.control} />
                    <NeighbourhoodFields control={form.control} />
                </FormBody>
                <PageLinks />
                <View className="flex-row flex-wrap gap-2">
                    <Button
                        variant="secondary"
                        isCompact
                        className="grow"
                        label="Sign out"
                        onPress={signOut}
                    />
                    <Button
                        variant="secondary"
                        isCompact
                        className="grow"
                        label="Delete my account"
                        isBusy={deletion.isBusy}
                        onPress={deletion.run}
                    />
                </View>
                <Notice tone="red" message={deletion.error?.message} />
            </ScrollBody>
        </Screen>
    );
}
