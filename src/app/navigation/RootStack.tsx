import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSession} from '../../entities/session';
import {useTeamSelection} from '../../entities/team';
import {NotificationRouter} from '../../features/receive-notifications';
import {UpgradeProvider} from '../../features/upgrade-plan';
import {AutoPilotScreen} from '../../screens/AutoPilotScreen';
import {CopyQuizzesScreen} from '../../screens/CopyQuizzesScreen';
import {CreateTeamScreen} from '../../screens/CreateTeamScreen';
import {CycleSettingsScreen} from '../../screens/CycleSettingsScreen';
import {CycleStandingsScreen} from '../../screens/CycleStandingsScreen';
import {DocumentScreen} from '../../screens/DocumentScreen';
import {DraftReviewScreen} from '../../screens/DraftReviewScreen';
import {ImportQuestionsScreen} from '../../screens/ImportQuestionsScreen';
import {InviteScreen} from '../../screens/InviteScreen';
import {JoinTeamScreen} from '../../screens/JoinTeamScreen';
import {MagicLinkScreen} from '../../screens/MagicLinkScreen';
import {MembersScreen} from '../../screens/MembersScreen';
import {NotificationsScreen} from '../../screens/NotificationsScreen';
import {PersonScreen} from '../../screens/PersonScreen';
import {ProfileScreen} from '../../screens/ProfileScreen';
import {QuestionEditorScreen} from '../../screens/QuestionEditorScreen';
import {QuestionReportsScreen} from '../../screens/QuestionReportsScreen';
import {QuizScreen} from '../../screens/QuizScreen';
import {QuizEditorScreen} from '../../screens/QuizEditorScreen';
import {ResetPasswordScreen} from '../../screens/ResetPasswordScreen';
import {ResultsScreen} from '../../screens/ResultsScreen';
import {SignInScreen} from '../../screens/SignInScreen';
import {SignUpScreen} from '../../screens/SignUpScreen';
import {StarterPackScreen} from '../../screens/StarterPackScreen';
import {StarterPacksScreen} from '../../screens/StarterPacksScreen';
import {SubscriptionScreen} from '../../screens/SubscriptionScreen';
import {TeamChoiceScreen} from '../../screens/TeamChoiceScreen';
import {TeamDetailsScreen} from '../../screens/TeamDetailsScreen';
import {TopicQuestionsScreen} from '../../screens/TopicQuestionsScreen';
import {TopicsScreen} from '../../screens/TopicsScreen';
import {TrainingRecordScreen} from '../../screens/TrainingRecordScreen';
import type {RootStackParamList} from '../../shared/navigation';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

const accountScreens = (
  <>
    <Stack.Screen name="TeamChoice" component={TeamChoiceScreen} />
    <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
    <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
  </>
);

const memberScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen
      name="Quiz"
      component={QuizScreen}
      // The iOS back swipe would compete with swiping a card to the right.
      options={{gestureEnabled: false}}
    />
    <Stack.Screen name="Results" component={ResultsScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="CycleStandings" component={CycleStandingsScreen} />
    <Stack.Screen name="TopicQuestions" component={TopicQuestionsScreen} />
  </>
);

const adminScreens = (
  <>
    <Stack.Screen name="Person" component={PersonScreen} />
    <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
    <Stack.Screen name="QuizEditor" component={QuizEditorScreen} />
    <Stack.Screen name="Topics" component={TopicsScreen} />
    <Stack.Screen name="QuestionReports" component={QuestionReportsScreen} />
    <Stack.Screen name="Document" component={DocumentScreen} />
    <Stack.Screen name="DraftReview" component={DraftReviewScreen} />
    <Stack.Screen name="CycleSettings" component={CycleSettingsScreen} />
    <Stack.Screen name="AutoPilot" component={AutoPilotScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="TeamDetails" component={TeamDetailsScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="StarterPacks" component={StarterPacksScreen} />
    <Stack.Screen name="StarterPack" component={StarterPackScreen} />
    <Stack.Screen name="ImportQuestions" component={ImportQuestionsScreen} />
    <Stack.Screen name="CopyQuizzes" component={CopyQuizzesScreen} />
    <Stack.Screen name="TrainingRecord" component={TrainingRecordScreen} />
  </>
);

function SignedInStack() {
  const {activeTeam} = useTeamSelection();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {activeTeam && (
        // A new key removes the screens opened for another team or role.
        <Stack.Group navigationKey={`${activeTeam.id}:${activeTeam.role}`}>
          {memberScreens}
          {activeTeam.role === 'admin' && adminScreens}
        </Stack.Group>
      )}
      {accountScreens}
    </Stack.Navigator>
  );
}

export function RootStack() {
  const {user} = useSession();
  if (user) {
    return (
      <NotificationRouter>
        <UpgradeProvider>
          <SignedInStack />
        </UpgradeProvider>
      </NotificationRouter>
    );
  }
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {signedOutScreens}
    </Stack.Navigator>
  );
}
