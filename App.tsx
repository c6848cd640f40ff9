import NetInfo from "@react-native-community/netinfo";
import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import PlatformRoot from "./components/kit/PlatformRoot";
import ToastHost from "./components/kit/ToastHost";
import { colors } from "./constants/theme";
import { CallProvider } from "./context/CallContext";
import { MatchesProvider } from "./context/MatchesContext";
import { OutboxProvider } from "./context/OutboxContext";
import { PhotoUploadsProvider } from "./context/PhotoUploadsContext";
import { QueryProvider } from "./context/QueryProvider";
import { ServicesContext, type Services } from "./context/ServicesContext";
import { SessionProvider, useSession } from "./context/SessionContext";
import { useAppFonts } from "./hooks/useAppFonts";
import RootNavigator from "./navigation/RootNavigator";
import LaunchScreen from "./screens/LaunchScreen";
import RenderErrorScreen from "./screens/RenderErrorScreen";
import SessionErrorScreen from "./screens/SessionErrorScreen";

// NetInfo's reachability probe would contact a third party. Our own requests decide instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

function SessionGate() {
  const session = useSession();
  const areFontsReady = useAppFonts();

  if (!areFontsReady || session.status === "loading") return <LaunchScreen />;
  if (session.status === "failed") {
    return (
      <QueryProvider>
        <SessionErrorScreen error={session.error} onRetry={session.retry} />
      </QueryProvider>
    );
  }
  if (session.status === "signedOut") {
    return (
      <QueryProvider>
        <RootNavigator account={null} />
      </QueryProvider>
    );
  }
  return (
    <QueryProvider key={session.user.id}>
      <MatchesProvider>
        <OutboxProvider>
          <CallProvider>
            <PhotoUploadsProvider>
              <RootNavigator account={session} />
            </PhotoUploadsProvider>
          </CallProvider>
        </OutboxProvider>
      </MatchesProvider>
    </QueryProvider>
  );
}

export default function App({ services }: { services: Services }) {
  return (
    <PlatformRoot>
      <SafeAreaProvider style={{ backgroundColor: colors.tint, overflow: "hidden" }}>
        <ServicesContext value={services}>
          <SessionProvider>
            <ErrorBoundary FallbackComponent={RenderErrorScreen}>
              <SessionGate />
            </ErrorBoundary>
          </SessionProvider>
        </ServicesContext>
        <ToastHost />
        <StatusBar style="dark" />
      </SafeAreaProvider>
    </PlatformRoot>
  );
}
