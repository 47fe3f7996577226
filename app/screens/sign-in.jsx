import { useState } from "react";
import { InnerScreen } from "../../components/kit";
import { CodeStep } from "../../components/welcome/CodeStep";
import { EmailStep } from "../../components/welcome/EmailStep";

export default function EmailSignIn() {
    const [{ email, isSent }, setProgress] = useState({ email: "", isSent: false });
    return (
        <InnerScreen label={`Step ${isSent ? 2 : 1} of 2`} title={isSent ? "Your code" : "Your e-mail"}>
            {isSent ? (
                <CodeStep email={email} onChangeAddress={() => setProgress({ email, isSent: false })} />
            ) : (
                <EmailStep email={email} onSent={(sentTo) => setProgress({ email: sentTo, isSent: true })} />
            )}
        </InnerScreen>
    );
}
